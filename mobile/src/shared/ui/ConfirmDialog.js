import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { radius, space, themedStyles } from '../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

const useQuestion = create(() => ({ question: null }));

export function answerQuestion(agreed) {
  const { question } = useQuestion.getState();
  useQuestion.setState({ question: null });
  question?.resolve(agreed);
}

/** Asks before something final. A question that is still open counts as declined. */
export function confirm(wording) {
  answerQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...wording, resolve } }));
}

export function ConfirmDialog() {
  const styles = useStyles();
  const question = useQuestion((state) => state.question);
  if (!question) return null;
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
