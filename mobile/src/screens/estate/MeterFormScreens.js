import { useMeter } from '../../entities/meter/queries';
import { HandReadForm } from '../../features/handRead/HandReadForm';
import { SwapForm } from '../../features/meterSwap/SwapForm';
import { MoveInForm } from '../../features/occupancy/MoveInForm';
import { MoveOutForm } from '../../features/occupancy/MoveOutForm';
import { StayForm } from '../../features/occupancy/StayForm';
import { QueryScreen } from '../../shared/ui';

/** A screen that loads the meter of its route and shows `Form` for it. `propsOf` adds to its props. */
function screenOf(Form, propsOf) {
  return function MeterFormScreen({ route, navigation }) {
    const { meterId, ...params } = route.params;
    const query = useMeter(meterId);
    if (!query.data) return <QueryScreen query={query} loading="Loading the meter…" />;
    const own = propsOf?.(navigation, params);
    return <Form meter={query.data} onDone={navigation.goBack} {...params} {...own} />;
  };
}

export const HandReadScreen = screenOf(HandReadForm);

export const MeterSwapScreen = screenOf(SwapForm);

export const MoveOutScreen = screenOf(MoveOutForm);

export const MoveInScreen = screenOf(MoveInForm, (navigation) => ({
  onDone: ({ tenantId }, isNew) =>
    isNew ? navigation.replace('InviteTenant', { tenantId }) : navigation.goBack(),
}));

export const StayScreen = screenOf(StayForm, (navigation, { stay }) => ({
  onInvite: () => navigation.navigate('InviteTenant', { tenantId: stay.tenantId }),
}));
