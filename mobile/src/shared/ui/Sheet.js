import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';
import { TitleBar } from './ScreenFrame';
import { ScreenHost } from './ScreenHost';

const SHEET = { kind: 'sheet' };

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
          <ScreenHost value={SHEET}>{children}</ScreenHost>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
}));
