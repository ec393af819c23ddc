import { expandEvents, getFreeTimeInputRange, getWindow } from '@daymoon/domain';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useClock } from '../../../contexts/ClockContext.js';
import { useSession } from '../../../contexts/ServicesContext.js';
import { createSharedEventsQuery, selectQueryMonth } from '../../../services/sharing/queries.js';

function combineResults(results) {
  const isLoaded = results.every(({ data }) => data !== undefined);
  return {
    responses: isLoaded ? results.map(({ data }) => data) : null,
    hasError: results.some(({ isError, isFetching }) => isError && !isFetching),
    updatedAtMs: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
  };
}

function expandResponse({ calendar, eventTypes, events }, window) {
  const eventTypesById = new Map(eventTypes.map((eventType) => [eventType.id, eventType]));
  return expandEvents(events, window).map((occurrence) => ({
    ...occurrence,
    calendar,
    eventType: eventTypesById.get(occurrence.event.typeId),
  }));
}

function buildSchedule({ id, name }, responses, window) {
  const lastEventDates = responses.map(({ lastEventDate }) => lastEventDate).filter(Boolean);
  return {
    id,
    name,
    occurrences: responses.flatMap((response) => expandResponse(response, window)),
    lastEventDate: lastEventDates.sort().at(-1) ?? null,
  };
}

/**
 * Loads the calendars of `owners` for a day, a week or a month. Returns `{ schedules, hasError,
 * updatedAtMs }`. `schedules` has one `{ id, name, occurrences, lastEventDate }` per owner, with the
 * occurrences that can affect the range's free time. It is `null` until every calendar has loaded,
 * because a missing calendar would read as free time.
 */
export function useSharedSchedules(owners, { startDate, endDate }) {
  const { api } = useSession();
  const { today, timeZone } = useClock();
  const month = selectQueryMonth({ startDate, endDate }, today);
  const shares = useMemo(() => owners.flatMap((owner) => owner.shares), [owners]);
  const { responses, ...status } = useQueries({
    queries: shares.map((share) => createSharedEventsQuery(api, share, month)),
    combine: combineResults,
  });

  const schedules = useMemo(() => {
    if (!responses) return null;
    const window = getWindow(getFreeTimeInputRange({ startDate, endDate }), timeZone);
    return owners.map((owner) => {
      const ownerResponses = responses.filter((_, index) => shares[index].ownerId === owner.id);
      return buildSchedule(owner, ownerResponses, window);
    });
  }, [owners, shares, responses, startDate, endDate, timeZone]);

  return { schedules, ...status };
}
