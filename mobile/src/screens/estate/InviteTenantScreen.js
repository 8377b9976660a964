import { useState } from 'react';
import { useTenant } from '../../entities/tenant/queries';
import { InvitationCard } from '../../features/inviteTenant/InvitationCard';
import { InviteForm } from '../../features/inviteTenant/InviteForm';
import { Button, QueryScreen, Screen } from '../../shared/ui';

export function InviteTenantScreen({ route, navigation }) {
  const query = useTenant(route.params.tenantId);
  const [invitation, setInvitation] = useState(null);
  if (!query.data) return <QueryScreen query={query} loading="Loading the tenant…" />;
  if (!invitation) return <InviteForm tenant={query.data} onInvited={setInvitation} />;
  return (
    <Screen footer={<Button variant="outline" label="Done" onPress={() => navigation.goBack()} />}>
      <InvitationCard tenant={query.data} invitation={invitation} />
    </Screen>
  );
}
