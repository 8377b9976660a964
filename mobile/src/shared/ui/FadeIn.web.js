import { StyleSheet, View } from 'react-native';

/** In CSS, since Animated has no native driver in a browser and would render at every frame. */
export const FadeIn = ({ duration, style, ...props }) => (
  <View style={[style, styles.fade, { animationDuration: `${duration}ms` }]} {...props} />
);

const styles = StyleSheet.create({ fade: { animationKeyframes: { from: { opacity: 0 } } } });
