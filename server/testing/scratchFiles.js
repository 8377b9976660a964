import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives `write(name, content)` → path, into a folder that is removed with the test. */
export async function scratchFiles(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'emc-files-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return async (name, content) => {
    await writeFile(path.join(folder, name), content);
    return path.join(folder, name);
  };
}
