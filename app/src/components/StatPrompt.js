import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens.js';
import { Button } from './Button.js';
import { SecondaryText } from './SecondaryText.js';

/** The first-use state of a `StatCard`. `actions` is `[{ label, icon?, onPress }]`, the main one first. */
export function StatPrompt({ message, actions }) {
  return (
    <>
      <SecondaryText variant="bodyMedium">{message}</SecondaryText>
      <View style={styles.actions}>
        {actions.map(({ label, ...buttonProps }, index) => (
          <Button key={label} mode={index === 0 ? 'contained-tonal' : 'text'} {...buttonProps}>
            {label}
          </Button>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs } });
