import { Modal, ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { answerQuestion } from './questionStore';
import { Text } from './Text';

export function ConfirmDialog({ question }) {
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', tone = 'brand' } = question;
  const decline = () => answerQuestion(false);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={decline}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View role="alertdialog" aria-label={title} testID="confirm-dialog" style={styles.dialog}>
          <Stack gap="snug">
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message ? <Text tone="neutral">{message}</Text> : null}
          </Stack>
          <View style={styles.buttons}>
            <Button variant="outline" tone="neutral" label={cancelLabel} onPress={decline} grows />
            <Button tone={tone} label={confirmLabel} onPress={() => answerQuestion(true)} grows />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.loose },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.screen,
    padding: space.screen,
    borderRadius: radius.card,
    backgroundColor: dark ? colors.card : colors.page,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.snug },
}));
