import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';
import { QueryView } from './QueryView';
import { pageContent, ScreenFrame } from './ScreenFrame';
import { scrolling } from './scrolling';
import { useRefresh } from './useRefresh';

export function Screen({ centered, alsoRefresh, children, ...frame }) {
  const { refreshControl, refreshAction } = useRefresh(frame.query, alsoRefresh);
  return (
    <ScreenFrame {...frame} refreshAction={refreshAction}>
      <ScrollView
        {...scrolling}
        refreshControl={refreshControl}
        contentContainerStyle={[pageContent, styles.spaced, centered && styles.centered]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export function QueryScreen({ loading, children, ...screen }) {
  return (
    <Screen {...screen}>
      <QueryView query={screen.query} loading={loading}>
        {children}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.between },
  centered: { justifyContent: 'center' },
});
