import { useState } from 'react';

/**
 * Returns `[date, setDate]`, which each navigation with a `date` parameter resets. The date is local
 * state because `setParams` would render every navigator on each swipe.
 */
export function useRouteDate({ params }) {
  const [selection, setSelection] = useState({ params, date: params?.date });
  if (selection.params !== params) setSelection({ params, date: params?.date ?? selection.date });
  return [selection.date, (date) => setSelection({ params, date })];
}
