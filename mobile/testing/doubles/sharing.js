import { files } from './fileSystem';

/** What the share sheet was handed: `{uri, mimeType, bytes}`. */
export const shared = [];

export const sharing = {
  // SharingModule.kt takes only a local file.
  async shareAsync(uri, { mimeType } = {}) {
    if (!files.has(uri)) throw new Error('Only local file URLs are supported');
    shared.push({ uri, mimeType, bytes: files.get(uri) });
  },
};
