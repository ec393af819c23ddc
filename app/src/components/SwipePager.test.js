import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pressControl } from '../../../test/app/interactions.js';
import { layOutPager, swipePager } from '../../../test/app/pager.js';
import { SwipePager } from './SwipePager.js';

function NumberedPager(props) {
  const [index, setIndex] = useState(5);
  return (
    <SwipePager
      index={index}
      onChangeIndex={setIndex}
      previousLabel="Previous page"
      nextLabel="Next page"
      renderPage={(pageIndex) => <Text>Page {pageIndex}</Text>}
      {...props}
    />
  );
}

async function renderPager(props) {
  render(<NumberedPager {...props} />, { wrapper: GestureHandlerRootView });
  await layOutPager();
}

function listPageTexts(options) {
  return screen.getAllByText(/^Page/, options).map(({ children }) => children.join(''));
}

test('draws both neighbours of the current page', async () => {
  await renderPager();

  expect(listPageTexts({ includeHiddenElements: true }).sort()).toEqual(['Page 4', 'Page 5', 'Page 6']);
});

test('hides the neighbours from screen readers', async () => {
  await renderPager();

  expect(listPageTexts()).toEqual(['Page 5']);
});

test.each([
  ['a drag past half the width', { translationX: -250 }, 'Page 6'],
  ['a short drag', { translationX: -60 }, 'Page 5'],
  ['a short fling', { translationX: 60, velocityX: 900 }, 'Page 4'],
  ['a very fast fling', { translationX: -250, velocityX: -9000 }, 'Page 6'],
  ['a cancelled drag', { translationX: -250, isCancelled: true }, 'Page 5'],
])('%s (%j) settles on %s', async (_description, swipe, expectedText) => {
  await renderPager();

  await swipePager(swipe);

  expect(listPageTexts()).toEqual([expectedText]);
});

test('a swipe stops at maxIndex', async () => {
  await renderPager({ maxIndex: 5 });

  await swipePager({ translationX: -250 });

  expect(listPageTexts()).toEqual(['Page 5']);
});

test('a swipe continues from the page that a button selected', async () => {
  await renderPager();
  await swipePager({ translationX: -250 });
  await pressControl('Next page');

  await swipePager({ translationX: -250 });

  expect(listPageTexts()).toEqual(['Page 8']);
});
