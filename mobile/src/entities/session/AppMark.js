import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/splash-icon.png';

export const AppMark = () => <Image aria-hidden source={mark} style={styles.mark} />;

const styles = StyleSheet.create({ mark: { width: 88, height: 88 } });
