/** Opens the editor for an occurrence. */
export function openOccurrence(navigation, { event, date }) {
  navigation.navigate(event.timeOffKind ? 'TimeOffEditor' : 'EventEditor', { eventId: event.id, date });
}
