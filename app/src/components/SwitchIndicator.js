import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS } from '../constants/tokens.js';

const THUMB_TRAVEL = 20;

/** Draws a switch. Its parent is the touch target and carries the `switch` role. */
export function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
    }),
    [isOn],
  );

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.switchTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.switchThumb },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
