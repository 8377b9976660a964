import { StyleSheet, View } from 'react-native';
import { useSeriesColours } from '../../shared/charts';

/** The colour of the chart's line at `index`. */
export function SeriesDot({ index }) {
  return <View style={[styles.dot, { backgroundColor: useSeriesColours()[index] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: 6 } });
