import { accountRoutes } from '../screens/account/routes.js';
import { calendarRoutes } from '../screens/calendar/routes.js';
import { categoriesRoutes } from '../screens/categories/routes.js';
import { editorRoutes } from '../screens/editor/routes.js';
import { payRoutes } from '../screens/pay/routes.js';
import { rosterRoutes } from '../screens/roster/routes.js';
import { searchRoutes } from '../screens/search/routes.js';
import { settingsRoutes } from '../screens/settings/routes.js';
import { sharingRoutes } from '../screens/sharing/routes.js';
import { shiftsRoutes } from '../screens/shifts/routes.js';
import { trackingRoutes } from '../screens/tracking/routes.js';

/** The screens that open above the tabs, by route name. */
export const STACK_ROUTES = {
  ...accountRoutes,
  ...calendarRoutes,
  ...categoriesRoutes,
  ...editorRoutes,
  ...payRoutes,
  ...rosterRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...sharingRoutes,
  ...shiftsRoutes,
  ...trackingRoutes,
};
