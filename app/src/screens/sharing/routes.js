import { FindTimeScreen } from './findTime/FindTimeScreen.js';
import { SharedCalendarScreen } from './sharedCalendar/SharedCalendarScreen.js';

export const sharingRoutes = { SharedCalendar: SharedCalendarScreen, FindTime: FindTimeScreen };
