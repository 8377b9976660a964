import { readFileSync } from 'node:fs';
import path from 'node:path';
import { files } from './fileSystem';

/** expo-asset on Android: an asset is copied out of the app package before it can be read. */
export const loadScriptAssets = async (assets) =>
  assets.map((file) => {
    const localUri = `file:///cache/ExponentAsset-${path.basename(file)}`;
    files.set(localUri, readFileSync(file));
    return { localUri };
  });
