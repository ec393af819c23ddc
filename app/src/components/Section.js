import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { FONT_FAMILIES, SPACING } from '../constants/tokens.js';
import { Card } from './Card.js';
import { SecondaryText } from './SecondaryText.js';

/** A heading above any content. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SecondaryText role="heading" style={styles.title}>
        {title}
      </SecondaryText>
      {children}
    </View>
  );
}

/** A card of rows with dividers between them, under an optional heading. */
export function RowGroup({ title, children }) {
  const card = (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  title: { fontFamily: FONT_FAMILIES.semiBold, marginHorizontal: SPACING.xs },
  divider: { height: 1 },
});
