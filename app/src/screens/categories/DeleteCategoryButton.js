import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { IconTile } from '../../components/IconTile.js';
import { Notice } from '../../components/Notice.js';
import { OptionRow } from '../../components/OptionRow.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { Sheet } from '../../components/Sheet.js';
import { SPACING } from '../../constants/tokens.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { CategoryTile } from './CategoryTile.js';

function describeContents(contents) {
  return formatList(
    Object.entries(contents)
      .filter(([, records]) => records.length > 0)
      .map(([collection, records]) => t(`categories.deletion.${collection}`, { count: records.length })),
  );
}

/**
 * Confirms the deletion of a type or calendar. If it has `contents`, records by collection, the user
 * moves them to one of `targets` or deletes them. `listConsequences` and `onDelete` take the chosen
 * target's id, or `null` when nothing is moved.
 */
export function DeleteCategoryButton({
  label,
  name,
  contents,
  targets,
  describeTarget,
  listConsequences,
  onDelete,
}) {
  const { colors } = useTheme();
  const { showDialog } = useFeedback();
  const [sheetState, setSheetState] = useState('closed');
  // Nothing is preselected, so that contents are never moved into a shared calendar by default.
  const [targetId, setTargetId] = useState(undefined);
  const hasSelection = targetId === null || targets.some(({ id }) => id === targetId);
  const title = t('categories.deletion.title', { name });
  const contentsText = describeContents(contents);
  const describeConsequences = (id) => listConsequences(id).filter(Boolean).join(' ');
  const consequences = hasSelection && describeConsequences(targetId);

  async function confirmEmptyDeletion() {
    const actions = [{ label: t('common.delete'), value: true, isDestructive: true }];
    if (await showDialog({ title, message: describeConsequences(null), actions })) onDelete(null);
  }

  function openSheet() {
    Keyboard.dismiss();
    setSheetState('open');
  }

  // The deletion unmounts this component, which must not happen while its native modal is presented.
  function deleteIfConfirmed() {
    if (sheetState === 'confirmed') onDelete(targetId);
  }

  const footer = (
    <>
      {consequences ? <Notice message={consequences} /> : null}
      <Button isDestructive disabled={!hasSelection} onPress={() => setSheetState('confirmed')}>
        {t(targetId ? 'categories.deletion.confirmMove' : 'common.delete')}
      </Button>
    </>
  );

  return (
    <>
      <DeleteButton onPress={contentsText ? openSheet : confirmEmptyDeletion}>{label}</DeleteButton>
      <Sheet
        isVisible={sheetState === 'open'}
        title={title}
        isPadded={false}
        footer={footer}
        onClose={() => setSheetState('closed')}
        onHidden={deleteIfConfirmed}
      >
        <SecondaryText variant="bodyMedium" style={styles.question}>
          {t('categories.deletion.question', { contents: contentsText })}
        </SecondaryText>
        {targets.map((target) => (
          <OptionRow
            key={target.id}
            left={<CategoryTile category={target} />}
            title={t('categories.deletion.moveTo', { name: target.name })}
            subtitle={describeTarget(target)}
            isSelected={target.id === targetId}
            onPress={() => setTargetId(target.id)}
          />
        ))}
        <OptionRow
          left={<IconTile icon="trash-can-outline" color={colors.error} />}
          title={t('categories.deletion.deleteContents')}
          titleColor={colors.error}
          isSelected={targetId === null}
          onPress={() => setTargetId(null)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ question: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
