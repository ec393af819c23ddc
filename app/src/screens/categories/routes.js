import { CalendarEditorScreen } from './CalendarEditorScreen.js';
import { EventTypeEditorScreen } from './EventTypeEditorScreen.js';
import { TypesAndCalendarsScreen } from './TypesAndCalendarsScreen.js';

export const categoriesRoutes = {
  TypesAndCalendars: TypesAndCalendarsScreen,
  EventTypeEditor: EventTypeEditorScreen,
  CalendarEditor: CalendarEditorScreen,
};
