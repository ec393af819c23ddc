// Drives the rendered app as a user does, by accessibility label.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createLabelPattern } from '../support/labels.js';

const TRANSITION_DURATION_MS = 700;

/** Runs pending promises and the renders that they cause, then the timers of the next `durationMs`. */
export async function advanceTime(durationMs = TRANSITION_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the topmost control whose label is `label`, or starts with `label` and a comma. */
export function getControl(label) {
  return screen.getAllByLabelText(createLabelPattern(label)).at(-1);
}

export async function pressControl(label) {
  fireEvent.press(getControl(label));
  await advanceTime();
}

export async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

export async function enterText(label, text) {
  fireEvent.changeText(getControl(label), text);
  await advanceTime();
}

async function pickValue(label, pickerValue) {
  await pressControl(label);
  const pickerMock = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [{ onValueChange }] = pickerMock.mock.lastCall;
  await act(async () => onValueChange({}, pickerValue));
  if (Platform.OS === 'ios') await pressControl('Done');
}

export function pickDate(label, date) {
  return pickValue(label, new Date(`${date}T12:00Z`));
}

export function pickTime(label, time) {
  return pickValue(label, new Date(`2000-01-01T${time}Z`));
}

/** `state` is `active` or `background`. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
