import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createSocialAuth } from '../../app/src/adapters/socialAuth.js';

/** The real adapter. Its pop-up returns to the preview's own address and passes the result to its opener. */
export function createBrowserSocialAuth() {
  maybeCompleteAuthSession();
  return createSocialAuth(`${location.origin}/`);
}
