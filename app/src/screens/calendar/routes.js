import { DayDetailScreen } from './day/DayDetailScreen.js';

export const calendarRoutes = { DayDetail: DayDetailScreen };
