import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

/** The frame of each import step. */
export function ImportStepLayout({ title, hint, exit = 'close', footer, children }) {
  return (
    <Screen header={<ScreenHeader title={t('roster.import.title')} exit={exit} />} footer={footer}>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <SecondaryText variant="bodyMedium">{hint}</SecondaryText>
        </View>
      ) : null}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, margin: SPACING.xs } });
