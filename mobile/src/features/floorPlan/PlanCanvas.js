import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { keepsDataOnDevice } from '../../shared/auth';
import { radius, themedStyles, TOUCH_TARGET } from '../../shared/theme';
import { ErrorState, LoadingState } from '../../shared/ui';
import { Pin } from './Pin';
import { usePlanSource } from './usePlanSource';

const MARGIN = TOUCH_TARGET / 2;
const UNTIL_MEASURED = 4 / 3;
const FAILURE = { message: 'The plan could not be fetched. Check your connection.' };

/** The plan at `zoom` times the page's width. Its frame takes the image's own proportions. */
export function PlanCanvas({ floor, pinned, zoom, onOpen }) {
  const styles = useStyles();
  const plan = usePlanSource(floor.planImageUrl);
  const [aspectRatio, setAspectRatio] = useState(null);
  const [pageWidth, setPageWidth] = useState(0);
  if (plan.hasFailed) return <ErrorState error={FAILURE} onRetry={plan.retry} />;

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
          {plan.source && (
            <Image
              testID="plan-image"
              source={plan.source}
              accessibilityLabel={`Plan of ${floor.name}`}
              cachePolicy={keepsDataOnDevice() ? 'disk' : 'memory'}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.image}
              onLoad={measure}
              onError={plan.onError}
            />
          )}
          {aspectRatio &&
            pinned.map((meter) => (
              <Pin key={meter.id} meter={meter} onPress={() => onOpen(meter)} />
            ))}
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
