import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Text } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { Button } from './Button.js';
import { SecondaryText } from './SecondaryText.js';

/** Calls `onResolve` with the chosen action's `value`, or with `null` when cancelled. */
export function ChoiceDialog({ title, message, actions, cancelLabel = t('common.cancel'), onResolve }) {
  const cancelDialog = () => onResolve(null);

  return (
    <Dialog visible onDismiss={cancelDialog} style={styles.dialog}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Text role="heading" variant="headlineSmall">
          {title}
        </Text>
        {message ? <SecondaryText variant="bodyMedium">{message}</SecondaryText> : null}
        <View style={[styles.actions, actions.length > 1 ? styles.stackedActions : styles.inlineActions]}>
          {actions.map(({ label, value, isDestructive }) => (
            <Button
              key={label}
              mode="text"
              isDestructive={isDestructive}
              onPress={() => onResolve(value)}
              style={styles.action}
            >
              {label}
            </Button>
          ))}
          <Button mode="text" onPress={cancelDialog}>
            {cancelLabel}
          </Button>
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: RADIUS.sheet },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { marginHorizontal: -SPACING.md },
  action: { maxWidth: '100%' },
  inlineActions: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  stackedActions: { alignItems: 'flex-end' },
});
