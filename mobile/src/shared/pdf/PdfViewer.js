import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme';
import { EmptyState, LoadingState } from '../ui';
import { PdfPages } from './PdfPages';

/** Shows `file` (`{name, bytes}`) with no network, in all the room that its parent has. */
export function PdfViewer({ file }) {
  const styles = useStyles();
  const [state, setState] = useState('drawing');
  const onShown = useCallback(() => setState('shown'), []);
  const onFailed = useCallback(() => setState('failed'), []);

  return (
    <View style={styles.ground}>
      {state !== 'failed' && <PdfPages file={file} onShown={onShown} onFailed={onFailed} />}
      {state !== 'shown' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {state === 'drawing' ? (
            <LoadingState caption="Opening the PDF…" />
          ) : (
            <EmptyState
              icon="document-outline"
              title="The PDF cannot be shown here."
              message="Use Share or save to open it in another app."
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.border },
  cover: { justifyContent: 'center', backgroundColor: colors.page },
}));
