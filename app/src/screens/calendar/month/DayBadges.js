import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, RADIUS } from '../../../constants/tokens.js';
import { CellIcon } from './CellIcon.js';

const BADGE_GAP = 1.5;

/** Without `height` the badge shares its parent with another one. */
const Badge = memo(function Badge({ icon, text, backgroundColor, textColor, isTall = false, height }) {
  const frameStyle = height ? { ...styles.area, height } : styles.fill;

  return (
    <View style={[styles.badge, !isTall && styles.inlineBadge, frameStyle, { backgroundColor }]}>
      {icon && <CellIcon name={icon} size={isTall ? 15 : 11} color={textColor} />}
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
});

/** The shifts and time off of one day. From the third on, the second badge counts the rest. */
export function DayBadges({ badges, layout: { badgeAreaHeight: height, hasTwoBadgeLines, isNarrow } }) {
  const [firstBadge, secondBadge] = badges;
  // Beside an icon, a narrow cell has room for one letter.
  const getInlineText = ({ text }) => (isNarrow ? [...text][0] : text);
  if (!secondBadge) {
    const text = hasTwoBadgeLines ? firstBadge.text : getInlineText(firstBadge);
    return <Badge {...firstBadge} text={text} isTall={hasTwoBadgeLines} height={height} />;
  }

  const getPairedText = (badge) => (hasTwoBadgeLines ? getInlineText(badge) : null);
  return (
    <View style={[styles.area, styles.pair, !hasTwoBadgeLines && styles.sideBySide, { height }]}>
      <Badge {...firstBadge} text={getPairedText(firstBadge)} />
      {badges.length === 2 ? (
        <Badge {...secondBadge} text={getPairedText(secondBadge)} />
      ) : (
        <Badge {...secondBadge} icon={null} text={`+${badges.length - 1}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'stretch', marginHorizontal: BADGE_GAP },
  pair: { gap: BADGE_GAP },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADIUS.badge },
  inlineBadge: { flexDirection: 'row', gap: 1, borderRadius: 5 },
  text: { maxWidth: '100%', fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  inlineText: { flexShrink: 1, fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
});
