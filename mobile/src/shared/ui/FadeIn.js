import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

export function FadeIn({ duration, style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true });
    fade.start();
    return () => fade.stop();
  }, [opacity, duration]);
  return <Animated.View style={[style, { opacity }]} {...props} />;
}
