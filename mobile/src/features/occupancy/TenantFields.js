import { useState } from 'react';
import { TenantPicker } from '../../entities/tenant/TenantPicker';
import { TextField } from '../../shared/forms';
import { Button, ListRow } from '../../shared/ui';

/** Who is moving in: a tenant chosen from the list, or else a new one. */
export function TenantFields({ form }) {
  const [tenant, setTenant] = useState(null);
  const [picking, setPicking] = useState(false);
  function choose(chosen) {
    setTenant(chosen);
    setPicking(false);
    form.setValue('tenantId', chosen?.id ?? '', { shouldDirty: true });
  }
  return (
    <>
      {tenant ? (
        <ListRow
          icon="person"
          title={tenant.name}
          subtitle={tenant.email}
          right={<Button compact variant="outline" label="Change" onPress={() => choose(null)} />}
        />
      ) : (
        <>
          <Button
            variant="outline"
            icon="search"
            label="Choose an existing tenant"
            onPress={() => setPicking(true)}
          />
          <TextField form={form} name="tenantName" label="New tenant's name" maxLength={200} />
          <TextField
            form={form}
            name="email"
            label="Email for bills"
            hint="Optional."
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <TenantPicker visible={picking} onPick={choose} onClose={() => setPicking(false)} />
    </>
  );
}
