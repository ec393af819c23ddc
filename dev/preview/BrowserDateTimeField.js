import { isSupportedDate } from '@daymoon/domain';
import { View } from 'react-native';

import { ValueButton } from '../../app/src/components/ValueButton.js';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays a transparent HTML date or time input over the field's button. */
export function BrowserDateTimeField({ mode, label, text, value, onChange }) {
  function changeValue({ target }) {
    if (target.value && (mode === 'time' || isSupportedDate(target.value))) onChange(target.value);
  }

  return (
    <View>
      <ValueButton label={label} text={text} aria-hidden aria-label={undefined} tabIndex={-1} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={changeValue}
        onClick={({ target }) => target.showPicker()}
        style={INPUT_STYLE}
      />
    </View>
  );
}
