import { Image, StyleSheet } from 'react-native';

import iconImage from '../../assets/splash-icon.png';

export function AppLogo() {
  return <Image aria-hidden source={iconImage} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 84, height: 84 } });
