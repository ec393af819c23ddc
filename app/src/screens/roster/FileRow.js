import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { t } from '../../i18n/index.js';

export function FileRow({ fileName, onChange }) {
  return (
    <RowGroup title={t('roster.import.file')}>
      <ListRow icon="file-document-outline" title={fileName}>
        <Button mode="text" accessibilityLabel={t('roster.import.chooseOtherFile')} onPress={onChange}>
          {t('roster.import.changeFile')}
        </Button>
      </ListRow>
    </RowGroup>
  );
}
