import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { TextField } from '../../../components/TextField.js';
import { SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';
import { formatCalendarNames } from '../shareTexts.js';
import { useInviteResponse } from './useInviteResponse.js';

const MAX_CODE_INPUT_LENGTH = 64;

export function InviteCard({ owner }) {
  const { name, email, shares } = owner;
  const [inviteCode, setInviteCode] = useState('');
  const { pendingAction, codeError, acceptInvite, declineInvite } = useInviteResponse(owner);

  return (
    <Card isPadded>
      <View style={styles.row}>
        <Avatar name={name} />
        <View style={styles.fill}>
          <Text variant="titleSmall" numberOfLines={6}>
            {t('sharing.inbox.request', { name, calendars: formatCalendarNames(shares) })}
          </Text>
          <SecondaryText>{email}</SecondaryText>
        </View>
      </View>
      {shares.some(({ requiresInviteCode }) => requiresInviteCode) && (
        <TextField
          icon="key-outline"
          label={t('sharing.inbox.codeLabel')}
          hint={t('sharing.inbox.codeHint', { name })}
          error={codeError}
          value={inviteCode}
          maxLength={MAX_CODE_INPUT_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setInviteCode}
          onSubmitEditing={() => acceptInvite(inviteCode)}
        />
      )}
      <View style={styles.actions}>
        <Button
          mode="outlined"
          accessibilityLabel={t('sharing.inbox.declineLabel', { name })}
          loading={pendingAction === 'decline'}
          onPress={declineInvite}
          style={styles.fill}
        >
          {t('sharing.inbox.decline')}
        </Button>
        <Button
          accessibilityLabel={t('sharing.inbox.acceptLabel', { name })}
          loading={pendingAction === 'accept'}
          onPress={() => acceptInvite(inviteCode)}
          style={styles.fill}
        >
          {t('sharing.inbox.accept')}
        </Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
