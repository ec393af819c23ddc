import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { IconButton } from './IconButton.js';
import { SecondaryText } from './SecondaryText.js';

const EXIT_ICONS = { back: 'arrow-left', close: 'close' };

/** `exit` is `back` for details and `close` for editors; a tab has none. `children` are the actions. */
export function ScreenHeader({ title, subtitle, exit, children }) {
  const navigation = useNavigation();

  return (
    <View style={[styles.header, exit && styles.headerWithExit]}>
      {exit && (
        <IconButton icon={EXIT_ICONS[exit]} label={t(`common.${exit}`)} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={exit ? 'titleLarge' : 'headlineMedium'}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle && (
          <SecondaryText numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {subtitle}
          </SecondaryText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  headerWithExit: { paddingLeft: SPACING.xs },
  titles: { flex: 1, marginRight: SPACING.xs },
});
