import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, type DatabaseFiles } from '../storage/database';

// expo-sqlite has no call that reads a file which SQLite refuses. It keeps each in a pool of
// private files, behind a header that begins with its name (web/wa-sqlite/AccessHandlePoolVFS.js).
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function filesIn(name: string): Promise<File[]> {
  const found = [];
  for await (const entry of (await folder(name)).values()) {
    if (entry.kind === 'file') found.push(await entry.getFile());
  }
  return found;
}

async function fileInUse(): Promise<Blob> {
  const label = `/${DATABASE_NAME}\0`;
  for (const file of await filesIn(POOL)) {
    if ((await file.slice(0, label.length).text()) === label) return file.slice(POOL_HEADER_BYTES);
  }
  throw new Error(`${DATABASE_NAME} was not found`);
}

// The pool has room for only a few files, so these lie outside it.
const KEPT = 'damaged';

export const databaseFiles: DatabaseFiles = {
  names: async () => (await filesIn(KEPT)).map(({ name }) => name),
  async read(name) {
    const file =
      name === DATABASE_NAME
        ? await fileInUse()
        : await (await (await folder(KEPT)).getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },
  async setAside(damaged, name) {
    const kept = await (await folder(KEPT)).getFileHandle(name, { create: true });
    await (await fileInUse()).stream().pipeTo(await kept.createWritable());
    await damaged.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};
