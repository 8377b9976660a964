import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty while the phone is offline.
const folder = () => new Directory(Paths.document, 'kept');

export const disk = {
  async read(key) {
    const file = new File(folder(), key);
    return file.exists ? file.bytes() : null;
  },
  async write(key, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), key).write(bytes);
  },
  async erase() {
    if (folder().exists) folder().delete();
  },
};
