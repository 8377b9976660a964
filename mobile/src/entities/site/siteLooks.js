export const SITE_ICONS = { marina: 'boat', mall: 'storefront', building: 'business' };

export const NO_SITES = {
  icon: 'business',
  title: 'No sites yet.',
  message: 'They appear here once they have been added with “emc setup”.',
};

/** For a site, and for its buildings and floors. */
export const PLACE_STATUSES = {
  ok: { label: 'OK', tone: 'good' },
  warning: { label: 'Warning', tone: 'warning' },
  fault: { label: 'Fault', tone: 'danger' },
};
