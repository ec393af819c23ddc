import { PastPeriodScreen } from './PastPeriodScreen.js';

export const trackingRoutes = { PastPeriod: PastPeriodScreen };
