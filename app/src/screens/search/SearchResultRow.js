import { getMatchExcerpt, markMatchingWords } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Card } from '../../components/Card.js';
import { OccurrenceTile } from '../../components/OccurrenceTile.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { TypeTile } from '../../components/TypeTile.js';
import { FONT_FAMILIES, SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { formatShortDate, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { openOccurrence } from '../calendar/openOccurrence.js';

function HighlightedWords({ text, terms }) {
  const { colors } = useTheme();
  return markMatchingWords(text, terms).map(({ word, isMatch }, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {isMatch ? <Text style={[styles.match, { color: colors.link }]}>{word}</Text> : word}
    </Fragment>
  ));
}

export const SearchResultRow = memo(function SearchResultRow({ entry, terms }) {
  const { typeId, date, noteText, occurrence, poopLogId } = entry;
  const event = occurrence?.event;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { today } = useClock();
  const { formatInterval } = useTimeFormat();
  const eventType = useRecord('eventTypes', typeId);

  const title = event
    ? joinDetails([event.title, !event.title.includes(event.shiftLabel) && event.shiftLabel])
    : eventType.name;
  const details = joinDetails([
    date === today ? t('common.today') : formatShortDate(date, today),
    event && (event.allDay ? t('editor.allDay') : formatInterval(occurrence)),
    event?.recurrence && t('search.repeats'),
  ]);

  function openEntry() {
    if (occurrence) openOccurrence(navigation, occurrence);
    else navigation.navigate('EventEditor', { typeId, date, poopLogId });
  }

  return (
    <Card style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={[title, details, noteText].filter(Boolean).join(', ')}
        onPress={openEntry}
      >
        <View style={styles.row}>
          {occurrence ? <OccurrenceTile occurrence={occurrence} /> : <TypeTile eventType={eventType} />}
          <View style={styles.fill}>
            <Text variant="titleSmall" numberOfLines={2}>
              <HighlightedWords text={title} terms={terms} />
            </Text>
            <SecondaryText>{details}</SecondaryText>
            {noteText ? (
              <View style={styles.note}>
                <Icon source="lock-outline" size={14} color={colors.onSurfaceVariant} />
                <SecondaryText numberOfLines={2} style={styles.fill}>
                  <HighlightedWords text={getMatchExcerpt(noteText, terms)} terms={terms} />
                </SecondaryText>
              </View>
            ) : null}
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  fill: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs, marginTop: SPACING.xs },
  match: { fontFamily: FONT_FAMILIES.semiBold },
});
