import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, SWATCHES } from '../../app/src/constants/tokens.js';
import { generateRecords } from '../../bench/generateRecords.js';
import { pressControl, pressControls } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { registerAccount } from '../support/accounts.js';
import { buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';

const LIGHT_ONLY_COLORS = [
  ...Object.values(LIGHT_COLORS),
  ...SWATCHES.flatMap(({ light, container }) => [light, container]),
].filter((color) => !Object.values(DARK_COLORS).includes(color));

/** Lists the values of every style, gradient and chart shape in the tree. */
function listRenderedValues() {
  return screen.UNSAFE_root.findAll(() => true).flatMap(({ props }) => [
    ...Object.values(StyleSheet.flatten(props.style) ?? {}),
    ...Object.values(props.colors ?? []),
    props.fill,
    props.stroke,
  ]);
}

async function renderDarkApp() {
  const fakeApi = createFakeApi();
  const owner = await registerAccount(fakeApi, 'Sam');
  const account = await registerAccount(fakeApi, 'Alex');
  await createAcceptedShares(owner, account, { events: [buildShift()] });
  const app = await renderApp({ account, fakeApi, records: generateRecords({ yearCount: 0.4, seed: 1 }) });
  await pressControls('Settings', 'Dark');
  return app;
}

test.each([
  [['Calendar', 'Friday 8 January', 'Add event', 'Start date']],
  [['Calendar', 'Week', 'Shifts', 'Add shifts', 'Monday 11 January']],
  [['Calendar', 'Stats', 'Sharing', 'Sam', 'Show mine', 'Back', 'Find time']],
])('check 12: every screen along %j uses the dark palette', async (labels) => {
  await renderDarkApp();

  for (const label of labels) {
    await pressControl(label);

    const values = listRenderedValues();
    expect(values).toContain(DARK_COLORS.background);
    expect(LIGHT_ONLY_COLORS.filter((color) => values.includes(color))).toEqual([]);
  }
});

test('check 12: the native pickers follow the dark theme', async () => {
  const { adapters } = await renderApp();

  await pressControls('Settings', 'Dark');

  expect(adapters.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
