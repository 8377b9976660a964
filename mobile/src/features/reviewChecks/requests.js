import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `which` is `{checkIds}` or `{kind}`. The version ties it to the checks that were on screen. */
export const acknowledgeChecks = ({ id, version }, which) =>
  api.post(endpoints.acknowledgeChecks(id), { version, ...which });
