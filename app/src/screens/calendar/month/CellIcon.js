import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';

const fontFamily = MaterialCommunityIcons.getFontFamily();
const codePointsByName = MaterialCommunityIcons.getRawGlyphMap();

/**
 * An icon as one `Text` in the preloaded icon font. Paper's `Icon` nests five components around that
 * `Text`, and a swipe renders an icon for every shift of a month.
 */
export function CellIcon({ name, size, color, style }) {
  return (
    <Text testID={name} allowFontScaling={false} style={[{ fontFamily, fontSize: size, color }, style]}>
      {String.fromCodePoint(codePointsByName[name])}
    </Text>
  );
}
