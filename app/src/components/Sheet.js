import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { Text, useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_MAX_FONT_SCALE, MOTION_DURATION_MS, RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { IconButton } from './IconButton.js';

/**
 * A bottom sheet. `onClose` asks the parent to hide it; `onHidden` runs once it is gone.
 * It is a native modal, so dialogs and snackbars appear behind it until it closes.
 */
export function Sheet({ isVisible, title, onClose, onHidden, footer, isPadded = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  // react-native-animatable reads a duration of 0 as its default of one second.
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;

  return (
    <ReactNativeModal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={2}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={isPadded && styles.paddedContent}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  paddedContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
