import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Shrinks to the room above the keyboard. Edge-to-edge Android no longer does that by itself. */
export function KeyboardSafe({ children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const findTop = () => frame.current?.measureInWindow((x, y) => setTop(y));
  return (
    <View ref={frame} onLayout={findTop} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
