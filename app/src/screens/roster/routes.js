// These screens import the file format libraries. An inline `require` keeps them from loading at launch.

function LazyImportRosterScreen() {
  const { ImportRosterScreen } = require('./ImportRosterScreen.js');
  return <ImportRosterScreen />;
}

function LazyExportShiftsScreen() {
  const { ExportShiftsScreen } = require('./ExportShiftsScreen.js');
  return <ExportShiftsScreen />;
}

export const rosterRoutes = { ImportRoster: LazyImportRosterScreen, ExportShifts: LazyExportShiftsScreen };
