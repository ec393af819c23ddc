import { RestoreScreen } from './RestoreScreen.js';

export const settingsRoutes = { Restore: RestoreScreen };
