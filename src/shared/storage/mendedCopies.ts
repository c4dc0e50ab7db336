import type { OpenInMemory } from './database';
import { prepareDatabase, refuseNewerFormat } from './migrations';

// From SQLite's header: https://www.sqlite.org/fileformat.html#the_database_header
const MAGIC = 'SQLite format 3\0';
const PAGE_SIZE_AT = 16;
const PAGE_COUNT_AT = 28;
const FREE_PAGES_AT = 32;
const USER_VERSION_AT = 60;
const HEADER_BYTES = 100;

// What expo-sqlite makes on a phone and in a browser. A page of either holds the whole schema.
const USUAL_PAGE_SIZES = [4096, 8192];
const PAGE_SIZES = [...USUAL_PAGE_SIZES, 1024, 2048, 512, 16384, 32768];
// SQLite refuses a schema that names a page past the end, and every table starts within these.
const FEWEST_PAGES = 32;

function headerOf(bytes: Uint8Array): DataView | null {
  const magic = String.fromCharCode(...bytes.subarray(0, MAGIC.length));
  const whole = magic === MAGIC && bytes.length >= HEADER_BYTES;
  return whole ? new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES) : null;
}

export const knowsFreePages = (bytes: Uint8Array): boolean => headerOf(bytes) !== null;

/** SQLite will not tell the version of a file that has been cut short. */
export function refuseNewerFile(bytes: Uint8Array): void {
  refuseNewerFormat(headerOf(bytes)?.getInt32(USER_VERSION_AT) ?? 0);
}

async function blankFile(pageSize: number, open: OpenInMemory): Promise<Uint8Array> {
  const blank = await open();
  try {
    await blank.execAsync(`PRAGMA page_size = ${pageSize}`);
    await prepareDatabase(blank);
    return await blank.serializeAsync();
  } finally {
    await blank.closeAsync();
  }
}

/**
 * Ways to make a copy that SQLite may open, likeliest first. Each lays the start of a new database
 * over the file: its header, or else its whole first page. That page holds only the header and the
 * schema, and the app always starts each table on the same page.
 */
export function mendedCopies(bytes: Uint8Array, open: OpenInMemory): (() => Promise<Uint8Array>)[] {
  const declared = PAGE_SIZES.find((size) => size === headerOf(bytes)?.getUint16(PAGE_SIZE_AT));
  const sizes = declared ? [declared] : PAGE_SIZES;
  const mended = (pageSize: number, replaced: number) => async () => {
    const pages = Math.max(Math.ceil(bytes.length / pageSize), FEWEST_PAGES);
    const copy = new Uint8Array(pages * pageSize);
    copy.set(bytes);
    copy.set((await blankFile(pageSize, open)).subarray(0, replaced));
    const freePages = bytes.subarray(FREE_PAGES_AT, FREE_PAGES_AT + 8);
    if (knowsFreePages(bytes)) copy.set(freePages, FREE_PAGES_AT);
    // With no count of pages, SQLite goes by the file's length.
    return copy.fill(0, PAGE_COUNT_AT, PAGE_COUNT_AT + 4);
  };
  return [
    ...sizes.map((size) => mended(size, HEADER_BYTES)),
    ...sizes.filter((size) => USUAL_PAGE_SIZES.includes(size)).map((size) => mended(size, size)),
  ];
}
