import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { SPACING } from '../../constants/tokens.js';

/** Scrolls to a card when the route's `focusedCard` is `cardName`. `storeCardOffset` is that card's `onLayout`. */
export function useScrollToFocusedCard(cardName) {
  const navigation = useNavigation();
  const isRequested = useRoute().params?.focusedCard === cardName;
  const scrollViewRef = useRef(null);
  const [cardOffset, setCardOffset] = useState(null);

  useEffect(() => {
    if (!isRequested || cardOffset === null) return;
    scrollViewRef.current.scrollTo({ y: cardOffset - SPACING.xs, animated: false });
    navigation.setParams({ focusedCard: undefined });
  }, [isRequested, cardOffset, navigation]);

  return { scrollViewRef, storeCardOffset: ({ nativeEvent }) => setCardOffset(nativeEvent.layout.y) };
}
