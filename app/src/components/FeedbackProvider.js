import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '../constants/tokens.js';
import { FeedbackContext } from '../contexts/FeedbackContext.js';
import { ChoiceDialog } from './ChoiceDialog.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Implements `useFeedback`, and draws its dialog and snackbar above the screens. */
export function FeedbackProvider({ children }) {
  const [snackbar, setSnackbar] = useState({ id: 0, isVisible: false });
  const [snackbarOffset, setSnackbarOffset] = useState(0);
  const [dialogs, setDialogs] = useState([]);
  const [dialog] = dialogs;

  const feedback = useMemo(
    () => ({
      setSnackbarOffset,
      showSnackbar({ message, action }) {
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
        const labelledAction = action && { ...action, accessibilityLabel: action.label };
        setSnackbar(({ id }) => ({ id: id + 1, isVisible: true, message, action: labelledAction }));
      },
      showDialog(props) {
        Keyboard.dismiss();
        return new Promise((resolve) => setDialogs((queue) => [...queue, { props, resolve }]));
      },
    }),
    [],
  );

  function resolveDialog(value) {
    setDialogs((queue) => queue.filter((item) => item !== dialog));
    dialog.resolve(value);
  }

  function hideSnackbar() {
    setSnackbar((current) => (current.id === snackbar.id ? { ...current, isVisible: false } : current));
  }

  return (
    <FeedbackContext value={feedback}>
      <View aria-hidden={Boolean(dialog)} style={styles.content}>
        {children}
      </View>
      <Snackbar
        key={snackbar.id}
        visible={snackbar.isVisible}
        action={snackbar.isVisible ? snackbar.action : undefined}
        duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={hideSnackbar}
        wrapperStyle={{ bottom: snackbarOffset, paddingBottom: 0 }}
        style={styles.snackbar}
      >
        {snackbar.message}
      </Snackbar>
      {dialog && <ChoiceDialog {...dialog.props} onResolve={resolveDialog} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  snackbar: { borderRadius: RADIUS.field },
});
