import * as Sharing from 'expo-sharing';
import { lendFile } from './lentFiles';

/** Opens the system's share sheet for `{name, type, bytes}`. */
export async function shareFile(file) {
  // Android answers before the other app has read the copy, so it stays until the next lock.
  const { uri } = await lendFile(file);
  await Sharing.shareAsync(uri, { mimeType: file.type, dialogTitle: file.name });
}
