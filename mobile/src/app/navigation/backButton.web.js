import { IconButton } from '../../shared/ui';

/** The navigator's own arrow is 30 pixels wide in a browser, too small for a thumb. */
export const backButton = (navigation) => ({
  headerLeft: () => (
    <IconButton icon="arrow-back" label="Go back" onPress={() => navigation.goBack()} />
  ),
  headerLeftContainerStyle: { paddingLeft: 8 },
  headerRightContainerStyle: { paddingRight: 10 },
});
