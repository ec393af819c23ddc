import { CalendarField } from '../../components/CalendarField.js';
import { RowGroup } from '../../components/Section.js';
import { SelectRow } from '../../components/SelectRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TypeTile } from '../../components/TypeTile.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { listImportTypes } from './useImportTarget.js';

export function TargetRows({ target, hasReplaceOption, onChange }) {
  const typeOptions = listImportTypes(useRecords('eventTypes')).map((eventType) => ({
    value: eventType.id,
    title: eventType.name,
    left: <TypeTile eventType={eventType} />,
  }));

  return (
    <RowGroup>
      <CalendarField value={target.calendarId} onChange={(calendarId) => onChange({ calendarId })} />
      <SelectRow
        icon="shape-outline"
        title={t('roster.preview.type')}
        options={typeOptions}
        value={target.eventType.id}
        onChange={(typeId) => onChange({ typeId })}
      />
      {hasReplaceOption && (
        <SwitchRow
          icon="update"
          title={t('roster.preview.replace')}
          subtitle={t(target.shouldReplace ? 'roster.preview.replaceOn' : 'roster.preview.replaceOff')}
          isOn={target.shouldReplace}
          onChange={(shouldReplace) => onChange({ shouldReplace })}
        />
      )}
    </RowGroup>
  );
}
