import { ListRow, ListScreen, Sheet, useSearch } from '../../shared/ui';
import { useTenants } from './queries';

function TenantFinder({ onPick }) {
  const search = useSearch('Name or email');
  return (
    <ListScreen
      query={useTenants(search.text)}
      loading="Loading tenants…"
      search={search}
      empty={{
        icon: 'people',
        title: search.text ? 'No tenant matches.' : 'No tenants yet.',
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
