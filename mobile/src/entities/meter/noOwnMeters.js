/** What a tenant with no meters sees, as an empty state. */
export const NO_OWN_METERS = {
  icon: 'speedometer',
  title: 'No meters linked to your account.',
  message: 'Your site operator can link one.',
};
