import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';
import { InSheet, TitleBar } from './ScreenFrame';

/** A page over the current one, for choosing from a long list. Fill it with a ListScreen. */
export function Sheet({ visible, title, onClose, children }) {
  const styles = useStyles();
  const close = { icon: 'close', label: 'Close', onPress: onClose };
  return (
    <Modal
      visible={visible}
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.sheet}>
          <TitleBar variant="section" title={title} actions={[close]} />
          <InSheet value>{children}</InSheet>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
}));
