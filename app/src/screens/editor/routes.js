import { EventEditorScreen } from './EventEditorScreen.js';

export const editorRoutes = { EventEditor: EventEditorScreen };
