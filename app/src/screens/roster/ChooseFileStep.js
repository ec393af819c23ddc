import { ImportError } from '@daymoon/domain/import';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/Section.js';
import { t } from '../../i18n/index.js';
import { ImportStepLayout } from './ImportStepLayout.js';
import { RosterIllustration } from './RosterIllustration.js';

const ICONS_BY_FEATURE = { calendars: 'calendar-import', spreadsheets: 'table-large', revisions: 'update' };

function describeError(error) {
  const { code, details } = error instanceof ImportError ? error : { code: 'unreadableFile', details: {} };
  const key = details.fileKind ? `roster.fileKinds.${details.fileKind}` : `roster.errors.${code}`;
  const values = { ...details, limit: details.limit?.toLocaleString('en') };
  return { title: t(`${key}.title`, values), message: t(`${key}.message`, values) };
}

export function ChooseFileStep({ error, onChooseFile }) {
  const chooseButton = (
    <Button icon="folder-open-outline" onPress={onChooseFile}>
      {t(error ? 'roster.import.chooseOtherFile' : 'roster.import.chooseFile')}
    </Button>
  );

  return (
    <ImportStepLayout footer={chooseButton}>
      {error && <Notice severity="error" {...describeError(error)} />}
      <EmptyState
        illustration={<RosterIllustration />}
        title={t('roster.import.introTitle')}
        message={t('roster.import.introMessage')}
      />
      <RowGroup>
        {Object.entries(ICONS_BY_FEATURE).map(([feature, icon]) => (
          <ListRow
            key={feature}
            left={<IconTile icon={icon} />}
            title={t(`roster.import.features.${feature}.title`)}
            subtitle={t(`roster.import.features.${feature}.subtitle`)}
          />
        ))}
      </RowGroup>
    </ImportStepLayout>
  );
}
