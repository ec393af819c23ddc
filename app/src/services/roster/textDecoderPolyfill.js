// Expo's TextDecoder reads only UTF-8. `decodeRosterFile` also needs UTF-16 and Windows-1252.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
