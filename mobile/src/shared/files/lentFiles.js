import { Directory, File, Paths } from 'expo-file-system';

// Readable copies, for the system's viewer or share sheet. All are erased when the app locks.
const folder = () => new Directory(Paths.cache, 'lent');

let lent = 0;

function erase(directory) {
  if (directory.exists) directory.delete();
}

/** Each copy has a folder of its own, so that it keeps its name and erasing one spares the rest. */
export async function lendFile({ name, bytes }) {
  lent += 1;
  const directory = new Directory(folder(), String(lent));
  directory.create({ intermediates: true, idempotent: true });
  const copy = new File(directory, name);
  copy.write(bytes);
  return { uri: copy.uri, erase: () => erase(directory) };
}

export const eraseLentFiles = () => erase(folder());
