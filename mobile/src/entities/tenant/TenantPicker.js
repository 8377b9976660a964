import { useState } from 'react';
import { ListRow, ListScreen, SearchField, Sheet } from '../../shared/ui';
import { useSettled } from '../../shared/ui/useSettled';
import { useTenants } from './queries';

function TenantFinder({ onPick }) {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim()) || undefined;
  return (
    <ListScreen
      query={useTenants(search)}
      loading="Loading tenants…"
      header={<SearchField label="Name or email" value={typed} onChange={setTyped} />}
      empty={{
        icon: 'people-outline',
        title: search ? 'No tenant matches.' : 'No tenants yet.',
        message: 'Close this to add them as a new tenant.',
      }}
      renderItem={(tenant) => (
        <ListRow
          icon="person"
          title={tenant.name}
          subtitle={tenant.email ?? tenant.ref}
          onPress={() => onPick(tenant)}
        />
      )}
    />
  );
}

export function TenantPicker({ visible, onPick, onClose }) {
  return (
    <Sheet visible={visible} title="Choose a tenant" onClose={onClose}>
      <TenantFinder onPick={onPick} />
    </Sheet>
  );
}
