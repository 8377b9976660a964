import { useEffect, useState } from 'react';

const LINGER_MS = 4000;

/** The index under the finger, which stays a moment after it lifts, and the handlers that find it. */
export function useTouchedIndex(scale) {
  const [touch, setTouch] = useState(null);
  useEffect(() => {
    if (!touch?.lifted) return undefined;
    const timer = setTimeout(() => setTouch(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const follow = ({ nativeEvent }) => {
    const index = scale.indexAt(nativeEvent.locationX);
    setTouch((last) => (last?.index === index && !last.lifted ? last : { index }));
  };
  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: follow,
    onResponderMove: follow,
    onResponderRelease: () => setTouch((last) => last && { ...last, lifted: true }),
    // The page has taken the touch in order to scroll.
    onResponderTerminate: () => setTouch(null),
  };
  return [touch?.index ?? null, handlers];
}
