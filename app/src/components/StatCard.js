import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { SPACING } from '../constants/tokens.js';
import { Card } from './Card.js';
import { SecondaryText } from './SecondaryText.js';

/** The frame of a card on the Stats tab. `color` is an accent that is already resolved for the theme. */
export function StatCard({ icon, color, title, caption, children }) {
  return (
    <Card isPadded>
      <View style={styles.header}>
        <Icon source={icon} size={24} color={color} />
        <Text role="heading" variant="titleMedium" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {caption ? <SecondaryText style={styles.caption}>{caption}</SecondaryText> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  caption: { maxWidth: '55%', textAlign: 'right' },
});
