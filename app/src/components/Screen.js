import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FAB, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/tokens.js';
import { SnackbarAnchor } from './SnackbarAnchor.js';

export const FAB_SIZE = 56;

const AddButton = memo(function AddButton({ label, onPress, bottom }) {
  const { colors } = useTheme();
  return (
    <FAB
      icon="plus"
      color={colors.onPrimary}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: colors.primary, bottom }]}
    />
  );
});

/**
 * The frame of every screen: background, safe areas, keyboard avoidance and scrolling.
 * `addAction` is `{ label, onPress }` for the "+" button. `footer` stays below the content.
 * With `isScrollable={false}` the children fill the free space without padding.
 */
export function Screen({
  header,
  footer,
  addAction,
  isScrollable = true,
  scrollViewProps,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideNavigator = useContext(NavigationContext) !== undefined;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const fabInset = addAction ? FAB_SIZE + SPACING.md : 0;
  const scrollPadding = contentInset + fabInset + SPACING.xl;
  const snackbarOffset = tabBarHeight + (footer ? footerHeight : bottomInset) + fabInset;

  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.background]}
      locations={[0, 0.3]}
      style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isInsideNavigator && <SnackbarAnchor offset={snackbarOffset} />}
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[styles.scrollContent, { paddingBottom: scrollPadding }, contentStyle]}
            {...scrollViewProps}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}>{children}</View>
        )}
        {addAction && <AddButton {...addAction} bottom={contentInset + SPACING.md} />}
      </View>
      {footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              paddingBottom: bottomInset + SPACING.md,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  fab: { position: 'absolute', right: SPACING.lg },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
