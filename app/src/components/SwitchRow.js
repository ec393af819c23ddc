import { ListRow } from './ListRow.js';
import { SwitchIndicator } from './SwitchIndicator.js';

/** A `ListRow` that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
