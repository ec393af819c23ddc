import { StyleSheet } from 'react-native';

import { SecondaryText } from '../../components/SecondaryText.js';
import { SPACING } from '../../constants/tokens.js';

/** An explanation under a card. */
export function Footnote({ children }) {
  return <SecondaryText style={styles.text}>{children}</SecondaryText>;
}

const styles = StyleSheet.create({ text: { marginHorizontal: SPACING.xs } });
