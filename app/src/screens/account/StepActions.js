import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { SPACING } from '../../constants/tokens.js';
import { SyncProgressBar } from './SyncProgressBar.js';

/** The two answers of a sign-in step. Each action is `{ label, onPress }`. */
export function StepActions({ flow, primaryAction, secondaryAction }) {
  return (
    <View style={styles.actions}>
      <SyncProgressBar progress={flow.progress} />
      <Button loading={flow.isBusy} disabled={flow.isBusy} onPress={primaryAction.onPress}>
        {primaryAction.label}
      </Button>
      <Button mode="text" disabled={flow.isBusy} onPress={secondaryAction.onPress}>
        {secondaryAction.label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
