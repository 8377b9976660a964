import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, themedStyles, TOUCH_TARGET } from '../../shared/theme';
import { ErrorState, LoadingState } from '../../shared/ui';
import { Pins } from './Pin';
import { usePlanImage } from './queries';

const MARGIN = TOUCH_TARGET / 2;
const UNTIL_MEASURED = 4 / 3;
const UNREADABLE = { message: 'The plan’s image cannot be shown. It may be damaged.' };

/** The plan at `zoom` times the page's width. Its frame takes the image's own proportions. */
export function PlanCanvas({ floor, pinned, zoom, onOpen }) {
  const styles = useStyles();
  const plan = usePlanImage(floor.planImageUrl);
  const [isUnreadable, setUnreadable] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(null);
  const [pageWidth, setPageWidth] = useState(0);
  if (plan.error) return <ErrorState error={plan.error} onRetry={plan.refetch} />;
  if (isUnreadable) return <ErrorState error={UNREADABLE} />;

  const width = Math.max(0, pageWidth - 2 * MARGIN) * zoom;
  const measure = ({ source }) => setAspectRatio(source.width / source.height || UNTIL_MEASURED);
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        scrollEnabled={zoom > 1}
        contentContainerStyle={styles.paper}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setPageWidth(layout.width)}
      >
        <View testID="plan" style={{ width, height: width / (aspectRatio ?? UNTIL_MEASURED) }}>
          {plan.data && (
            <Image
              testID="plan-image"
              source={{ uri: plan.data }}
              accessibilityLabel={`Plan of ${floor.name}`}
              // Its own cache would hold the plan unencrypted.
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.image}
              onLoad={measure}
              onError={() => setUnreadable(true)}
            />
          )}
          {aspectRatio && <Pins meters={pinned} onOpen={onOpen} />}
        </View>
      </ScrollView>
      {!aspectRatio && (
        <View style={styles.waiting}>
          <LoadingState caption="Loading the plan…" />
        </View>
      )}
    </View>
  );
}

const fill = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    // Plans are drawn for white paper, in either theme.
    backgroundColor: colors.onSolid,
  },
  paper: { padding: MARGIN },
  image: { ...fill, pointerEvents: 'none' },
  waiting: { ...fill, backgroundColor: colors.card },
}));
