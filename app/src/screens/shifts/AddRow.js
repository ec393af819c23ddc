import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';

export function AddRow({ icon = 'plus', ...rowProps }) {
  const { colors } = useTheme();
  return <ListRow left={<IconTile icon={icon} />} titleColor={colors.link} accessory={null} {...rowProps} />;
}
