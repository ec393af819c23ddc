import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, FONT_FAMILIES, RADIUS, SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';
import { getRecipientName } from '../shareTexts.js';

const AVATAR_COLUMN_WIDTH = 40;

const COLOR_ROLES_BY_STATUS = {
  pending: { fillRole: 'warning', textRole: 'onWarning' },
  accepted: { fillRole: 'freeTime', textRole: 'onFreeTime' },
  declined: { fillRole: 'surfaceVariant', textRole: 'onSurfaceVariant' },
};

function StatusBadge({ status }) {
  const { colors } = useTheme();
  const { fillRole, textRole } = COLOR_ROLES_BY_STATUS[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fillRole] }]}>
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={[styles.badgeText, { color: colors[textRole] }]}
      >
        {t(`sharing.calendars.statuses.${status}`)}
      </Text>
    </View>
  );
}

export function RecipientRow({ share, onRemove, onShowInviteCode }) {
  const { colors } = useTheme();
  const name = getRecipientName(share);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Avatar name={name} size={28} />
        </View>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="titleSmall" numberOfLines={2}>
              {name}
            </Text>
            {share.detailLevel === 'busy' && <SecondaryText>{t('sharing.detailLevels.busy')}</SecondaryText>}
          </View>
          <StatusBadge status={share.status} />
        </View>
        <IconButton
          icon="close"
          size={20}
          color={colors.onSurfaceVariant}
          label={t('sharing.calendars.removeLabel', { name, calendar: share.calendarName })}
          onPress={() => onRemove(share)}
        />
      </View>
      {share.inviteCode && (
        <Button mode="text" icon="share-variant" onPress={() => onShowInviteCode(share)} style={styles.code}>
          {t('sharing.calendars.code', { code: share.inviteCode })}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: { width: AVATAR_COLUMN_WIDTH, alignItems: 'center', marginRight: SPACING.md },
  // The badge wraps under a name that needs the whole line.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  texts: { maxWidth: '100%' },
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  badgeText: { fontFamily: FONT_FAMILIES.semiBold },
  code: { alignSelf: 'flex-start', marginLeft: AVATAR_COLUMN_WIDTH, marginTop: -SPACING.sm },
});
