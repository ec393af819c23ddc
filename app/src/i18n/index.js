import { I18n } from 'i18n-js';

import { account } from './en/account.js';
import { calendar } from './en/calendar.js';
import { common } from './en/common.js';
import { editor } from './en/editor.js';
import { notifications } from './en/notifications.js';
import { categories } from './en/categories.js';
import { pay } from './en/pay.js';
import { roster } from './en/roster.js';
import { search } from './en/search.js';
import { settings } from './en/settings.js';
import { sharing } from './en/sharing.js';
import { shifts } from './en/shifts.js';
import { stats } from './en/stats.js';
import { tracking } from './en/tracking.js';

const i18n = new I18n(
  {
    en: {
      account,
      calendar,
      common,
      editor,
      notifications,
      categories,
      pay,
      roster,
      search,
      settings,
      sharing,
      shifts,
      stats,
      tracking,
    },
  },
  { missingBehavior: 'error' },
);

// The default interpolation replaces placeholders one after another, so a user's text that contains
// `%{name}` would be interpolated again.
i18n.interpolate = (_i18n, message, values) => message.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);

/** Returns the text for a dotted `key`. `values` fill its `%{name}` placeholders; `count` selects the plural. */
export function t(key, values) {
  return i18n.t(key, values);
}
