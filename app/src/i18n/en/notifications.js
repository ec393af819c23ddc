import { quotes } from './quotes.js';

export const notifications = {
  title: 'Notifications',
  denied: 'Notifications are off in system settings',
  openSettings: 'Open system settings',
  undetermined: 'This phone has not allowed notifications yet',
  allow: 'Allow notifications',
  failed: 'Could not set up your notifications',
  shiftReminder: {
    setting: 'Shift reminders',
    off: 'Off',
    before: '%{duration} before',
    title: '%{title} starts in %{duration}',
    body: '%{start} – %{end}',
  },
  share: {
    setting: 'Share updates',
    invite: 'Wants to share “%{calendarName}” with you.',
    update: 'Updated “%{calendarName}”.',
  },
  quote: { setting: 'Daily quote', time: 'Quote time', title: 'A thought for today' },
  cycleInsight: {
    setting: 'Monthly cycle insight',
    title: 'Your monthly summary is ready',
    body: 'Tap to see it in Stats.',
  },
  offer: {
    title: 'Hear about changes?',
    message: 'Daymoon can tell you when a friend invites you or changes a shared calendar.',
    accept: 'Notify me',
    decline: 'Not now',
  },
  quotes,
};
