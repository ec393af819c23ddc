import { buildSearchIndex, findSearchEntries } from '@daymoon/domain';
import { memo, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SecondaryText } from '../../components/SecondaryText.js';
import { Section } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords, useRecordsById } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { SearchMessage } from './SearchMessage.js';
import { SearchResultRow } from './SearchResultRow.js';

const RENDERED_VIEWPORT_COUNT = 7;

function useSearchIndex() {
  const { today, timeZone } = useClock();
  const eventsById = useRecordsById('events');
  const notesById = useRecordsById('notes');
  const periodLogs = useRecords('periodLogs');
  const poopLogs = useRecords('poopLogs');
  const eventTypes = useRecords('eventTypes');
  return useMemo(
    () => buildSearchIndex({ eventsById, notesById, periodLogs, poopLogs, eventTypes }, { today, timeZone }),
    [eventsById, notesById, periodLogs, poopLogs, eventTypes, today, timeZone],
  );
}

function renderSectionHeader({ section }) {
  return (
    <View style={styles.sectionHeader}>
      <Section title={t(`search.${section.key}`)} />
      <SecondaryText>{t('search.resultCount', { count: section.data.length })}</SecondaryText>
    </View>
  );
}

// Memoized so that a keystroke renders the input first, and the results with the deferred query.
export const SearchResults = memo(function SearchResults({ terms }) {
  const entries = findSearchEntries(useSearchIndex(), terms);
  if (entries.length === 0) return <SearchMessage icon="magnify-close" textKey="search.noResults" />;

  const sections = [
    { key: 'upcoming', data: entries.filter(({ isUpcoming }) => isUpcoming) },
    { key: 'past', data: entries.filter(({ isUpcoming }) => !isUpcoming) },
  ];

  return (
    <SectionList
      // A new query starts at the top of its results.
      key={terms.join(' ')}
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={renderSectionHeader}
      renderItem={({ item }) => <SearchResultRow entry={item} terms={terms} />}
      stickySectionHeadersEnabled={false}
      windowSize={RENDERED_VIEWPORT_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
