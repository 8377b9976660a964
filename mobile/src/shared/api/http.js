import { create, isCancel } from 'axios';
import { reportReachable } from './connection';
import { ApiError } from './errors';

/** The one HTTP client, with no session. Calls resolve to the body and reject with an ApiError. */
export const bareApi = create({ timeout: 15_000 });

bareApi.interceptors.response.use(
  (response) => {
    reportReachable(true);
    return response.data;
  },
  (error) => {
    if (isCancel(error)) throw error;
    reportReachable(Boolean(error.response));
    throw new ApiError(error.response);
  },
);
