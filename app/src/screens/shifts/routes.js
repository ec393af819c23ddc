import { BulkShiftsScreen } from './bulk/BulkShiftsScreen.js';
import { RotationEditorScreen } from './rotations/RotationEditorScreen.js';
import { TemplateEditorScreen } from './templates/TemplateEditorScreen.js';

export const shiftsRoutes = {
  BulkShifts: BulkShiftsScreen,
  RotationEditor: RotationEditorScreen,
  ShiftTemplateEditor: TemplateEditorScreen,
};
