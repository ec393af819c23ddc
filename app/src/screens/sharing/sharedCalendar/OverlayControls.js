import { createPutChange } from '@daymoon/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SwitchIndicator } from '../../../components/SwitchIndicator.js';
import {
  CONTROL_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  SPACING,
} from '../../../constants/tokens.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { t } from '../../../i18n/index.js';
import { FreeWindowButton } from '../freeTime/FreeWindowButton.js';
import { Legend } from '../freeTime/Legend.js';

const OVERLAY_ENABLED_ID = 'sharedOverlayEnabled';

export function useIsOverlayEnabled() {
  return useRecord('metadata', OVERLAY_ENABLED_ID)?.value ?? false;
}

export function OverlayControls() {
  const commit = useCommit();
  const isEnabled = useIsOverlayEnabled();

  function toggleOverlay() {
    commit(() => [createPutChange('metadata', { id: OVERLAY_ENABLED_ID, value: !isEnabled })]);
  }

  return (
    <View style={styles.controls}>
      <Pressable
        role="switch"
        aria-label={t('sharing.view.showMine')}
        aria-checked={isEnabled}
        onPress={toggleOverlay}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <SwitchIndicator isOn={isEnabled} />
        <Text variant="titleSmall" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t('sharing.view.showMine')}
        </Text>
      </Pressable>
      {isEnabled && <FreeWindowButton />}
    </View>
  );
}

export function OverlayLegend({ ownerName }) {
  const { colors } = useTheme();
  return (
    <Legend
      items={[
        { color: colors.primary, label: ownerName },
        { color: colors.switchTrack, label: t('sharing.view.you') },
        { color: colors.secondary, label: t('sharing.view.bothFree') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
