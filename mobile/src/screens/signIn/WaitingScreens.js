import { LoadingState, Screen } from '../../shared/ui';

const Waiting = ({ caption }) => (
  <Screen centered>
    <LoadingState caption={caption} />
  </Screen>
);

export const RedeemingScreen = () => <Waiting caption="Opening your invitation…" />;

export const SigningOutScreen = () => <Waiting caption="Signing out…" />;
