import { Share } from 'react-native';

export const SHARE_LINK = { label: 'Share link', icon: 'share-outline' };

/** Android ignores Share's `url`, so the link goes as the message. */
export const shareLink = (link) => Share.share({ message: link });
