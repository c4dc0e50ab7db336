import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodeDatabase, openNodeRepository } from './nodeDatabase';

/** A database file as the app would have written it. `sql` may then damage it. */
export async function databaseOf({ bands = [], sessions = [], sql = '' }) {
  const database = nodeDatabase();
  const repository = await openNodeRepository(database);
  for (const band of bands) await repository.saveBand(band);
  for (const session of sessions) await repository.saveSession(session);
  database.sqlite.exec(sql);
  return Buffer.from(database.sqlite.serialize());
}

/** Every band and weave in a database file, read by the app's own repository. */
export async function contentsOf(bytes) {
  const folder = mkdtempSync(path.join(tmpdir(), 'quarter-turn-'));
  const file = path.join(folder, 'bands.db');
  writeFileSync(file, bytes);
  const database = nodeDatabase(file);
  try {
    const repository = await openNodeRepository(database);
    const ids = (await repository.listBands()).map(({ id }) => id);
    const bands = await Promise.all(ids.map(repository.getBand));
    const sessions = (await Promise.all(ids.map(repository.getSession))).filter(Boolean);
    return { bands, sessions };
  } finally {
    database.sqlite.close();
    rmSync(folder, { recursive: true });
  }
}

/**
 * Runs in the page. expo-sqlite keeps the database in one of a pool of private files, behind a
 * 4096-byte header that names it. Reaching it there keeps test hooks out of the app.
 */
async function exchangeFile(base64) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes('bands.db\0')) continue;
    if (!base64) return new Uint8Array(await file.slice(4096).arrayBuffer()).toBase64();
    const content = new Blob([
      await file.slice(0, 4096).arrayBuffer(),
      Uint8Array.fromBase64(base64),
    ]);
    return content.stream().pipeTo(await handle.createWritable());
  }
  throw new Error('The app has not made its database');
}

// The file is locked until the app's worker has gone, and unreadable in the middle of a write.
async function exchange(page, base64?) {
  for (let tries = 1; ; tries++) {
    try {
      return await page.evaluate(exchangeFile, base64);
    } catch (error) {
      if (tries === 100) throw error;
      await page.waitForTimeout(100);
    }
  }
}

export async function readDatabase(page) {
  return Buffer.from(await exchange(page), 'base64');
}

/** Closes the app in a page where it has run, and replaces its database. */
export async function replaceDatabase(page, bytes) {
  await page.goto(new URL('/metadata.json', page.url()).href);
  await exchange(page, bytes.toString('base64'));
}
