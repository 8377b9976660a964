import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** An empty folder that is removed with the test. */
export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'emc-test-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Gives `write(name, content)` → path, into such a folder. */
export async function scratchFiles(t) {
  const folder = await scratchFolder(t);
  return async (name, content) => {
    await writeFile(path.join(folder, name), content);
    return path.join(folder, name);
  };
}
