import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { ApiError } from '../../shared/api/errors';
import { useSession } from '../../shared/auth';
import { withClockLead } from './presence';

// The server scopes a tenant's meters already. The app checks again.
export function mayShow(meter) {
  const { user } = useSession.getState();
  return user?.role === 'operator' || (Boolean(user?.tenantId) && meter.tenantId === user.tenantId);
}

export async function fetchMeters(params, signal) {
  const page = await api.get(endpoints.meters, { params, signal });
  const items = page.items.filter(mayShow).map((meter) => withClockLead(meter, page.asOf));
  return { ...page, items };
}

export async function fetchMeter(meterId, signal) {
  const meter = await api.get(endpoints.meter(meterId), { signal });
  if (!mayShow(meter)) throw new ApiError({ status: 404, data: { message: 'Meter not found.' } });
  return withClockLead(meter, meter.asOf);
}
