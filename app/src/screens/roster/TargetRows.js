import { useTheme } from 'react-native-paper';

import { CalendarField } from '../../components/CalendarField.js';
import { IconTile } from '../../components/IconTile.js';
import { RowGroup } from '../../components/Section.js';
import { SelectRow } from '../../components/SelectRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { getAccentColor } from '../../constants/colors.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { listImportTypes } from './useImportTarget.js';

export function TargetRows({ target, hasReplaceOption, onChange }) {
  const theme = useTheme();
  const typeOptions = listImportTypes(useRecords('eventTypes')).map(({ id, name, icon, color }) => ({
    value: id,
    title: name,
    left: <IconTile icon={icon} color={getAccentColor(theme, color)} />,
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
