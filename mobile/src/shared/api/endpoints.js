/** Every path that the app calls, under the server's /api. */
export const endpoints = {
  ping: '/ping',

  dashboard: '/dashboard',
  sites: '/sites',
  meters: '/meters',
  meter: (id) => `/meters/${encodeURIComponent(id)}`,
  readings: '/readings',
};
