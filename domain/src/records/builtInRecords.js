import { calendarSchema, eventTypeSchema, settingsSchema, shiftTemplateSchema } from './syncedSchemas.js';

/** Any edit is later than this value, so an unedited built-in record never wins a conflict. */
export const BUILT_IN_UPDATED_AT = '1970-01-01T00:00:00.000Z';

export const SETTINGS_ID = 'settings';
export const WORK_TYPE_ID = 'work';
export const PERSONAL_TYPE_ID = 'personal';
export const PERIOD_TYPE_ID = 'period';
export const POOP_TYPE_ID = 'poop';
export const WORK_CALENDAR_ID = 'work';
export const HABITS_CALENDAR_ID = 'habits';

function parseBuiltInRecords(schema, records) {
  return records.map((record) => schema.parse({ ...record, updatedAt: BUILT_IN_UPDATED_AT }));
}

/** The records of a new installation, by collection. Fixed ids prevent duplicates across devices. */
export const BUILT_IN_RECORDS = {
  calendars: parseBuiltInRecords(calendarSchema, [
    { id: WORK_CALENDAR_ID, name: 'Work', color: '#1976D2' },
    { id: 'personal', name: 'Personal', color: '#8E44C9', isDefault: true },
    { id: HABITS_CALENDAR_ID, name: 'Habits', color: '#00897B' },
  ]),
  eventTypes: parseBuiltInRecords(eventTypeSchema, [
    { id: WORK_TYPE_ID, kind: 'work', name: 'Work', color: '#1976D2', icon: 'briefcase' },
    { id: PERSONAL_TYPE_ID, kind: 'personal', name: 'Personal', color: '#8E44C9', icon: 'account-heart' },
    { id: PERIOD_TYPE_ID, kind: 'period', name: 'Period', color: '#D81B60', icon: 'water' },
    { id: POOP_TYPE_ID, kind: 'poop', name: 'Poop', color: '#8D6E63', icon: 'emoticon-poop' },
  ]),
  shiftTemplates: parseBuiltInRecords(shiftTemplateSchema, [
    { id: 'day', label: 'Day', startTime: '07:00', endTime: '19:00', breakMinutes: 30 },
    { id: 'late', label: 'Late', startTime: '13:00', endTime: '21:00', breakMinutes: 30, color: '#008CB4' },
    { id: 'night', label: 'Night', startTime: '19:00', endTime: '07:00', breakMinutes: 30 },
  ]),
  settings: [{ id: SETTINGS_ID, ...settingsSchema.parse({ updatedAt: BUILT_IN_UPDATED_AT }) }],
};
