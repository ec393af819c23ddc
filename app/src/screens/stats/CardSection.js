import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../constants/tokens.js';

/** A titled part of a `StatCard`. `buttons` are icon buttons beside the title. */
export function CardSection({ title, buttons, children }) {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="titleSmall" style={styles.title}>
          {title}
        </Text>
        {buttons}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
});
