import { StackActions } from '@react-navigation/native';

/** Returns the navigation action that closes an editor and shows `date` on the Calendar tab. */
export function createCalendarExit(date) {
  return StackActions.popTo('Tabs', { screen: 'Calendar', params: { date } });
}
