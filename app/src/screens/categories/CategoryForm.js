import { StyleSheet, View } from 'react-native';

import { ColorPicker } from '../../components/ColorPicker.js';
import { EditorScreen } from '../../components/EditorScreen.js';
import { RowGroup } from '../../components/Section.js';
import { FormTextField } from '../../components/TextField.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { CategoryTile } from './CategoryTile.js';

/** The screen for the result of `useCategoryForm`: the name, `optionRow`, the colour, then `children`. */
export function CategoryForm({ heading, form, optionRow, children }) {
  const { record, values, control, nameError, isFinishing, setField, saveRecord } = form;
  const nameErrorKey = nameError?.message === 'duplicateName' ? 'duplicateName' : 'name';

  return (
    <EditorScreen title={heading} isSaveDisabled={isFinishing} onSave={saveRecord}>
      <View style={styles.identity}>
        <View style={styles.preview}>
          <CategoryTile category={values} />
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('categories.name')}
          errorText={t(`categories.errors.${nameErrorKey}`)}
          autoFocus={!record}
          returnKeyType="done"
          style={styles.name}
        />
      </View>
      <RowGroup>{optionRow}</RowGroup>
      <RowGroup title={t('common.color')}>
        <ColorPicker value={values.color} onChange={(color) => setField('color', color)} />
      </RowGroup>
      {children}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  preview: { paddingTop: SPACING.md },
  name: { flex: 1 },
});
