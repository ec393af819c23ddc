import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, RADIUS } from '../../../constants/tokens.js';

// The height that two lines need: an icon above its text, or one badge above another.
const MIN_TWO_LINE_HEIGHT = 30;

function Badge({ badge: { icon, text, backgroundColor, textColor }, isTall = false, style }) {
  return (
    <View style={[styles.badge, !isTall && styles.inlineBadge, { backgroundColor }, style]}>
      {icon && <Icon source={icon} size={isTall ? 15 : 10} color={textColor} testID={icon} />}
      {text && (
        <Text
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={[styles.text, !isTall && styles.inlineText, { color: textColor }]}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

/** The shifts and time off of one day. From the third on, the second badge counts the rest. */
export function DayBadges({ badges, layout: { badgeAreaHeight: height }, style }) {
  const hasTwoLines = height >= MIN_TWO_LINE_HEIGHT;
  const areaStyle = [styles.area, { height }, style];
  if (badges.length === 1) return <Badge badge={badges[0]} isTall={hasTwoLines} style={areaStyle} />;

  const [firstBadge, secondBadge] = badges.map((badge) => (hasTwoLines ? badge : { ...badge, text: null }));
  const overflowBadge = { ...secondBadge, icon: null, text: `+${badges.length - 1}` };
  return (
    <View style={[areaStyle, styles.pair, !hasTwoLines && styles.sideBySide]}>
      <Badge badge={firstBadge} style={styles.fill} />
      <Badge badge={badges.length > 2 ? overflowBadge : secondBadge} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'stretch', marginHorizontal: 1.5 },
  pair: { gap: 1.5 },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADIUS.badge },
  inlineBadge: { flexDirection: 'row', gap: 1, borderRadius: 5 },
  text: { maxWidth: '100%', fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  inlineText: { flexShrink: 1, fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
});
