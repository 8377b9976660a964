import { useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, space, themedStyles } from '../theme';
import { IconButton } from './Button';
import { KeyboardSafe } from './KeyboardSafe';
import { Row, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHost } from './ScreenHost';
import { Text } from './Text';

const column = { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' };

/** The content container of whatever scrolls in a frame. */
export const pageContent = StyleSheet.create({
  page: {
    ...column,
    flexGrow: 1,
    padding: space.screen,
    paddingTop: space.between,
  },
}).page;

function Actions({ actions }) {
  return (
    <Row gap={0}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </Row>
  );
}

export function TitleBar({ title, variant = 'title', actions }) {
  const styles = useStyles();
  return (
    <Row style={styles.titleBar}>
      <Text variant={variant} role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Actions actions={actions} />
    </Row>
  );
}

function StackHeader({ navigation, title, actions }) {
  useLayoutEffect(() => {
    const headerRight = actions.length > 0 ? () => <Actions actions={actions} /> : undefined;
    navigation.setOptions({ headerRight, ...(title && { title }) });
  });
  return null;
}

/** What every page has around its scrolling part: header, offline banner, safe areas and footer. */
export function ScreenFrame({
  title,
  actions = [],
  refreshAction,
  pinned,
  footer,
  query,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { kind, name, navigation } = useContext(ScreenHost);
  const header = { title: title ?? name, actions: [...actions, refreshAction].filter(Boolean) };
  const clearance = {
    paddingTop: kind === 'stack' || kind === 'sheet' ? 0 : insets.top,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.frame, clearance]}>
      {kind === 'stack' && <StackHeader navigation={navigation} {...header} />}
      {kind === 'tab' && <TitleBar {...header} />}
      {kind !== 'none' && <OfflineBanner query={query} />}
      {pinned && <View style={styles.pinned}>{pinned}</View>}
      <KeyboardSafe>
        {children}
        {footer ? (
          <View style={styles.footer}>
            <Stack gap="snug" style={styles.footerContent}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardSafe>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  titleBar: {
    ...column,
    minHeight: 56,
    paddingTop: space.snug,
    paddingLeft: space.screen,
    paddingRight: 10,
  },
  title: { flex: 1 },
  pinned: { ...column, paddingHorizontal: space.screen, paddingVertical: space.tight },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { ...column, paddingHorizontal: space.screen, paddingVertical: space.between },
}));
