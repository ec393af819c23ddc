import { WORK_CALENDAR_ID } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { getTemplateAppearance } from '../../../components/workAppearance.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useShiftText } from '../../../hooks/useShiftText.js';
import { joinDetails } from '../../../i18n/format.js';

export function TemplateTile({ template }) {
  const { icon, textColor, backgroundColor } = getTemplateAppearance(useTheme(), template);
  return <IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />;
}

/** Names the calendar unless it is Work. With `isSelected` the row is a radio button. */
export function TemplateRow({ template, calendarId = template.calendarId, ...rowProps }) {
  const { describeTemplate } = useShiftText();
  const calendar = useRecord('calendars', calendarId);
  const Row = rowProps.isSelected === undefined ? ListRow : OptionRow;

  return (
    <Row
      left={<TemplateTile template={template} />}
      title={template.label}
      subtitle={joinDetails([describeTemplate(template), calendarId !== WORK_CALENDAR_ID && calendar?.name])}
      {...rowProps}
    />
  );
}
