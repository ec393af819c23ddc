import { getModulus } from '@daymoon/domain';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { MOTION_DURATION_MS, SPACING } from '../constants/tokens.js';

const ACTIVATION_DISTANCE = 12;
// A touch that starts this close to the left edge belongs to the back gesture.
const BACK_GESTURE_WIDTH = 20;
// A released page settles where its velocity would take it in this time.
const FLING_PROJECTION_SECONDS = 0.4;
// `withTiming` jumps to its target when the system reduces motion.
const SETTLE_ANIMATION = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

// The current page and its two neighbours each occupy one of three reused views.
const getViewIndex = (pageIndex) => getModulus(pageIndex, 3);

/** `scrollX` is the strip's shared offset in points. `onRelease` receives the slot at which it settles. */
function createPanGesture({ scrollX, pageWidth, currentSlot, minSlot, maxSlot, onRelease }) {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .enabled(pageWidth > 0)
    .withTestId('swipePager')
    .onChange(({ changeX }) => {
      scrollX.set(clamp(scrollX.get() - changeX, minSlot * pageWidth, maxSlot * pageWidth));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedX = scrollX.get() - velocityX * FLING_PROJECTION_SECONDS;
      const slot = isCompleted ? clamp(Math.round(projectedX / pageWidth), minSlot, maxSlot) : currentSlot;
      scrollX.set(withTiming(slot * pageWidth, SETTLE_ANIMATION));
      scheduleOnRN(onRelease, slot);
    });
}

/**
 * A transparent button for assistive technology. Accessibility actions on the pager itself would be
 * unreachable, because a container with focusable children never receives the focus.
 */
const EdgeButton = memo(function EdgeButton({ label, step, onStep }) {
  const edgeStyle = step < 0 ? styles.leftEdge : styles.rightEdge;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onStep(step)}
      style={[styles.edgeButton, edgeStyle]}
    />
  );
});

/**
 * Shows page `index` of an integer range, with both neighbours drawn beside it.
 * `renderPage(pageIndex, isCurrent)` should return a memoized component. A new page is rendered into
 * the views of the page that it replaces, so a page that holds state needs a `key`. The pager is as
 * tall as its current page unless `style` sizes it. Omit `previousLabel` and `nextLabel` only on a
 * screen that has its own buttons for both.
 *
 * Pages occupy consecutive slots of a strip. A swipe moves only the strip, on the UI thread; a new
 * `index` from the parent changes only the pages in the slots, in React. Neither change depends on
 * the other thread, so no frame shows a wrong page.
 */
export function SwipePager({
  index,
  minIndex = -Infinity,
  maxIndex = Infinity,
  onChangeIndex,
  renderPage,
  previousLabel,
  nextLabel,
  style,
}) {
  const [pageWidth, setPageWidth] = useState(0);
  const [currentSlot, setCurrentSlot] = useState(0);
  const scrollX = useSharedValue(0);
  // Each page is translated by itself: Android sends no native touch to a view outside its parent.
  // A new page takes its initial style from the first render's callback, which must capture no state.
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));

  const hasPrevious = index > minIndex;
  const hasNext = index < maxIndex;
  const offsets = [...(hasPrevious ? [-1] : []), 0, ...(hasNext ? [1] : [])];
  // A constant order of views avoids detaching the visible one.
  const renderedOffsets = pageWidth > 0 ? [...offsets] : [0];
  renderedOffsets.sort((first, second) => getViewIndex(index + first) - getViewIndex(index + second));

  const stepIndex = useLatestCallback((step) => onChangeIndex(index + step));

  function selectSlot(slot) {
    if (slot === currentSlot) return;
    setCurrentSlot(slot);
    onChangeIndex(index + slot - currentSlot);
  }

  function updatePageWidth({ nativeEvent: { layout } }) {
    // A hidden screen reports a width of 0.
    if (layout.width === 0 || layout.width === pageWidth) return;
    setPageWidth(layout.width);
    scrollX.set(currentSlot * layout.width);
  }

  const panGesture = createPanGesture({
    scrollX,
    pageWidth,
    currentSlot,
    minSlot: currentSlot + offsets[0],
    maxSlot: currentSlot + offsets.at(-1),
    onRelease: selectSlot,
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View testID="swipePager" collapsable={false} onLayout={updatePageWidth} style={[styles.pager, style]}>
        {renderedOffsets.map((offset) => (
          <Animated.View
            key={getViewIndex(index + offset)}
            aria-hidden={offset !== 0}
            style={[
              offset === 0 ? styles.currentPage : styles.adjacentPage,
              { left: (currentSlot + offset) * pageWidth },
              translationStyle,
            ]}
          >
            {renderPage(index + offset, offset === 0)}
          </Animated.View>
        ))}
        {previousLabel && hasPrevious && <EdgeButton label={previousLabel} step={-1} onStep={stepIndex} />}
        {nextLabel && hasNext && <EdgeButton label={nextLabel} step={1} onStep={stepIndex} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  currentPage: { flexGrow: 1, flexShrink: 1 },
  adjacentPage: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
  edgeButton: { position: 'absolute', top: 0, bottom: 0, width: SPACING.xs },
  leftEdge: { left: 0 },
  rightEdge: { right: 0 },
});
