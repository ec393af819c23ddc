import { useRef } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { SPACING } from '../../constants/tokens.js';

/** One scrolling line with a chip for each of `records`. It opens with the selected chip in view. */
export function ChipPicker({ records, selectedId, getChipProps, onSelect }) {
  const { width: screenWidth } = useSafeAreaFrame();
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToChip({ nativeEvent: { layout } }) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const overflowWidth = layout.x + layout.width + SPACING.lg - screenWidth;
    if (overflowWidth > 0) scrollViewRef.current.scrollTo({ x: overflowWidth, animated: false });
  }

  return (
    <ChipGroup ref={scrollViewRef} isScrollable>
      {records.map((record) => (
        <Chip
          key={record.id}
          {...getChipProps(record)}
          isSelected={record.id === selectedId}
          onLayout={record.id === selectedId ? scrollToChip : undefined}
          onPress={() => onSelect(record)}
        />
      ))}
    </ChipGroup>
  );
}
