import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { t } from '../i18n/index.js';
import { ListRow } from './ListRow.js';
import { RowGroup } from './Section.js';

const PAGE_SIZE = 50;

/** A `RowGroup` that shows the first of any number of `items`, and more on request. */
export function ExpandableRows({ title, items, initialCount = 5, renderItem }) {
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;

  const hiddenCount = items.length - visibleCount;
  return (
    <RowGroup title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <ListRow
          icon="chevron-down"
          title={t('common.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
          titleColor={colors.link}
          accessory={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
