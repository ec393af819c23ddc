import { useTheme } from 'react-native-paper';

import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';

export function AddRow({ icon = 'plus', ...rowProps }) {
  const { colors } = useTheme();
  return <ListRow left={<IconTile icon={icon} />} titleColor={colors.link} accessory={null} {...rowProps} />;
}
