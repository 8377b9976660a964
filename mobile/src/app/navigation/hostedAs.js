import { useMemo } from 'react';
import { ScreenHost } from '../../shared/ui/ScreenHost';

function Host({ kind, name, navigation, children }) {
  const host = useMemo(() => ({ kind, name, navigation }), [kind, name, navigation]);
  return <ScreenHost value={host}>{children}</ScreenHost>;
}

// The navigators' `screenLayout`s, which tell each page what holds it.

export const hostedAsTab = ({ route, children }) => (
  <Host kind="tab" name={route.name}>
    {children}
  </Host>
);

export const hostedInStack = ({ navigation, children }) => (
  <Host kind="stack" navigation={navigation}>
    {children}
  </Host>
);
