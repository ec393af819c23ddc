import { PayRulesEditorScreen } from './rules/PayRulesEditorScreen.js';
import { PaySettingsScreen } from './rules/PaySettingsScreen.js';
import { TimeOffEditorScreen } from './timeOff/TimeOffEditorScreen.js';
import { TimeOffOverviewScreen } from './timeOff/TimeOffOverviewScreen.js';
import { WorkDetailScreen } from './work/WorkDetailScreen.js';

export const payRoutes = {
  PayRulesEditor: PayRulesEditorScreen,
  PaySettings: PaySettingsScreen,
  TimeOffEditor: TimeOffEditorScreen,
  TimeOffOverview: TimeOffOverviewScreen,
  WorkDetail: WorkDetailScreen,
};
