import { SearchScreen } from './SearchScreen.js';

export const searchRoutes = { Search: SearchScreen };
