// Most desktop browsers have no share sheet.
export const SHARE_LINK = { label: 'Copy link', icon: 'copy-outline', done: 'Link copied.' };

export const shareLink = (link) => navigator.clipboard.writeText(link);
