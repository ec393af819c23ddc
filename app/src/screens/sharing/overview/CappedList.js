import { useState } from 'react';

import { Button } from '../../../components/Button.js';
import { t } from '../../../i18n/index.js';

const PAGE_SIZE = 20;

/** Renders the first `initialCount` of `items`, and a button that reveals more. */
export function CappedList({ items, initialCount, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button mode="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          {t('sharing.showMore', { count: nextCount })}
        </Button>
      )}
    </>
  );
}
