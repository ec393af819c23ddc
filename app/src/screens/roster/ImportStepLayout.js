import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { RowGroup } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

/** The frame of each import step. `file` is `{ name, onChange }` once a file is chosen. */
export function ImportStepLayout({ title, hint, file, footer, children }) {
  return (
    <Screen header={<ScreenHeader title={t('roster.import.title')} exit="close" />} footer={footer}>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <SecondaryText variant="bodyMedium">{hint}</SecondaryText>
        </View>
      ) : null}
      {children}
      {file && (
        <RowGroup title={t('roster.import.file')}>
          <ListRow icon="file-document-outline" title={file.name}>
            <Button
              mode="text"
              accessibilityLabel={t('roster.import.chooseOtherFile')}
              onPress={file.onChange}
            >
              {t('roster.import.changeFile')}
            </Button>
          </ListRow>
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, margin: SPACING.xs } });
