import { api } from '../../shared/api/client';

export const fetchPlan = (planImageUrl, signal) =>
  api.getBytes(planImageUrl.replace(/^\/api/, ''), { signal });
