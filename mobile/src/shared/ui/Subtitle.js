import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** Grey parts joined by " • ". A line breaks between two parts before it breaks within one. */
export function Subtitle({ parts }) {
  const given = [parts].flat().filter(Boolean);
  if (given.length < 2) return given[0] ? <Text variant="secondary">{given[0]}</Text> : null;
  return (
    <View style={styles.parts}>
      {given.map((part, index) => (
        <Text key={index} variant="secondary" style={styles.part}>
          {index < given.length - 1 ? `${part}\u00a0•` : part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  part: { flexShrink: 1 },
});
