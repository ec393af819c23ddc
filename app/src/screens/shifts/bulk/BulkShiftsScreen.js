import {
  getAssignmentRange,
  getMonth,
  getMonthRange,
  planBulkShifts,
  previewBulkShifts,
} from '@daymoon/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { AddRow } from '../../../components/AddRow.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { Section } from '../../../components/Section.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords, useSnapshot, useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { useEditorCompletion } from '../../../hooks/useEditorCompletion.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { t } from '../../../i18n/index.js';
import { ConflictNotice } from '../ConflictNotice.js';
import { createCalendarExit } from '../createCalendarExit.js';
import { ShiftMonth } from '../ShiftMonth.js';
import { BulkSummary } from './BulkSummary.js';
import { TemplatePicker } from './TemplatePicker.js';
import { useAssignments } from './useAssignments.js';

export function BulkShiftsScreen({ navigation, route }) {
  const templates = useRecords('shiftTemplates');
  if (templates.length > 0) {
    return (
      <BulkShiftsForm navigation={navigation} templates={templates} initialMonth={route.params?.month} />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('shifts.addShifts')} exit="close" />}>
      <EmptyState
        icon="clock-plus-outline"
        title={t('shifts.bulk.noTemplates')}
        message={t('shifts.tab.noTemplates')}
        action={{
          label: t('shifts.template.new'),
          icon: 'plus',
          onPress: () => navigation.navigate('ShiftTemplateEditor'),
        }}
      />
    </Screen>
  );
}

function BulkShiftsForm({ navigation, templates, initialMonth }) {
  const store = useStore();
  const snapshot = useSnapshot('events');
  const commit = useCommit();
  const { today, timeZone } = useClock();
  const [month, setMonth] = useState(initialMonth ?? getMonth(today));
  const [selectedTemplateId, setSelectedTemplateId] = useState(null);
  const [resolution, setResolution] = useState('skip');
  const { assignments, toggleDate } = useAssignments();
  const { isFinishing, finishEditing } = useEditorCompletion(assignments.length > 0);
  const occurrences = useOccurrences(getMonthRange(month));
  const selectedTemplate = templates.find(({ id }) => id === selectedTemplateId) ?? templates[0];

  function readBatch({ findEvents }) {
    const events = assignments.length > 0 ? findEvents(getAssignmentRange(assignments)) : [];
    return { assignments, events, resolution, timeZone };
  }

  // Once stored, the shifts would conflict with themselves while the screen closes.
  const [submittedView, setSubmittedView] = useState(null);
  const view = isFinishing ? submittedView : { preview: previewBulkShifts(readBatch(snapshot)), occurrences };
  const { selectedShifts, shifts, conflicts } = view.preview;

  async function saveBatch() {
    const message = t('shifts.bulk.added', { count: shifts.length });
    const isSaved = await commit((context) => planBulkShifts(readBatch(store), context), {
      message,
      canUndo: true,
    });
    if (isSaved) notificationAsync(NotificationFeedbackType.Success);
    return isSaved;
  }

  function submitBatch() {
    setSubmittedView(view);
    finishEditing(saveBatch, createCalendarExit(shifts[0].date));
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('shifts.addShifts')} exit="close">
          <Button mode="contained-tonal" onPress={() => setMonth(getMonth(today))}>
            {t('common.today')}
          </Button>
        </ScreenHeader>
      }
      footer={
        <BulkSummary
          preview={view.preview}
          resolution={resolution}
          isSubmitting={isFinishing}
          onSubmit={submitBatch}
        />
      }
    >
      <Section title={t('shifts.bulk.instruction')}>
        <TemplatePicker
          templates={templates}
          selectedTemplate={selectedTemplate}
          onSelect={({ id }) => setSelectedTemplateId(id)}
        />
      </Section>
      <Card>
        <ShiftMonth
          month={month}
          onChangeMonth={setMonth}
          selectedShifts={selectedShifts}
          occurrences={view.occurrences}
          conflicts={conflicts}
          templates={templates}
          onPressDate={(date) => toggleDate(date, selectedTemplate)}
        />
      </Card>
      <ConflictNotice conflicts={conflicts} resolution={resolution} onChangeResolution={setResolution} />
      <Card>
        <AddRow
          icon="autorenew"
          title={t('shifts.rotation.new')}
          subtitle={t('shifts.tab.noRotations')}
          onPress={() => navigation.replace('RotationEditor')}
        />
      </Card>
    </Screen>
  );
}
