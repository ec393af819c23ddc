// Drives the most recently mounted `SwipePager`.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './interactions.js';

export const PAGER_LAYOUT_EVENT = { nativeEvent: { layout: { width: 374, height: 480 } } };

/** Jest computes no layout, and a pager draws its neighbours and follows swipes only once it has a width. */
export async function layOutPager() {
  fireEvent(screen.getAllByTestId('swipePager').at(-1), 'layout', PAGER_LAYOUT_EVENT);
  await advanceTime();
}

/** A negative `translationX` moves towards the next page. */
export async function swipePager({ translationX, velocityX = 0, isCancelled = false }) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipePager'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: isCancelled ? State.CANCELLED : State.END, translationX, velocityX },
    ]),
  );
  await advanceTime();
}
