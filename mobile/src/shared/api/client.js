import { currentAccessToken, renewAccessToken, useSession } from '../auth';
import { bareApi } from './http';

async function request({ anonymous, headers, ...rest }) {
  const config = { baseURL: useSession.getState().apiUrl, ...rest };
  if (anonymous) return bareApi.request({ ...config, headers });

  const sendWith = (token) =>
    bareApi.request({ ...config, headers: { ...headers, Authorization: `Bearer ${token}` } });
  const token = await currentAccessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.kind !== 'unauthorised') throw error;
    // A 401 means the server did nothing, so even a billing action is safe to send again.
    return sendWith(await renewAccessToken(token));
  }
}

/** Calls to the session's server, as the signed-in user. `anonymous: true` sends no token. */
export const api = {
  get: (url, config) => request({ method: 'get', url, ...config }),
  getBytes: async (url, config) =>
    new Uint8Array(await api.get(url, { responseType: 'arraybuffer', ...config })),
  delete: (url, config) => request({ method: 'delete', url, ...config }),
  // With no body, some platforms would still name a form as the content type.
  post: (url, data = {}, config) => request({ method: 'post', url, data, ...config }),
  put: (url, data = {}, config) => request({ method: 'put', url, data, ...config }),
};
