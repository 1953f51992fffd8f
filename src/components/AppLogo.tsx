import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import logoImage from '../../assets/favicon.png';

export function AppLogo() {
  return <Image source={logoImage} accessibilityLabel="" style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 36, height: 36 } });
