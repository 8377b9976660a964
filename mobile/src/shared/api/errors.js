export const NO_ACCESS_MESSAGE = 'No access assigned. Contact your site operator.';

const KINDS = { 401: 'unauthorised', 403: 'forbidden', 404: 'missing', 409: 'conflict' };

const MESSAGES = {
  offline: 'The server cannot be reached. Check your connection and try again.',
  unauthorised: 'The server did not accept your session. Try again, or sign out and in.',
  forbidden: NO_ACCESS_MESSAGE,
  missing: 'This no longer exists.',
  conflict: 'This was changed by someone else. Refresh and try again.',
  invalid: 'The server refused the request.',
  server: 'The server had a problem. Try again.',
};

// For these the server names the cause. Its words for the others are meant for programmers.
const EXPLAINED_BY_SERVER = ['missing', 'conflict', 'invalid'];

function kindOf(status) {
  if (!status) return 'offline';
  return KINDS[status] ?? (status >= 500 ? 'server' : 'invalid');
}

/** After these answers, what was loaded before must be neither shown nor kept. */
export const withdrawsData = (error) => error?.kind === 'forbidden' || error?.kind === 'missing';

/** A failed call, with a message fit to show. No `response` means a timeout or a lost connection. */
export class ApiError extends Error {
  constructor(response) {
    const kind = kindOf(response?.status);
    super((EXPLAINED_BY_SERVER.includes(kind) && response.data?.message) || MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.data?.code;
  }
}
