import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { AppLogo } from '../../components/AppLogo.js';
import { Screen } from '../../components/Screen.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';

/** The frame of one sign-in step. Without `icon` it shows the app's logo. */
export function StepScreen({ header, footer, icon, title, message, children }) {
  const { colors } = useTheme();

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.spacer} />
      <View style={styles.heading}>
        {icon ? (
          <View style={[styles.iconFrame, { backgroundColor: colors.primaryContainer }]}>
            <Icon source={icon} size={36} color={colors.onPrimaryContainer} />
          </View>
        ) : (
          <AppLogo />
        )}
        <Text role="heading" variant={icon ? 'headlineMedium' : 'displaySmall'} style={styles.title}>
          {title}
        </Text>
        <SecondaryText variant="bodyLarge" style={styles.message}>
          {message}
        </SecondaryText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Takes free space only, so a small screen has no gap above the heading.
  spacer: { flexGrow: 1, maxHeight: 56 },
  heading: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.md },
  iconFrame: { padding: SPACING.lg, borderRadius: RADIUS.sheet },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  message: { alignSelf: 'stretch', textAlign: 'center' },
});
