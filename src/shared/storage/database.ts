type Parameters = (string | number | null)[];

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameters): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface MemoryDatabase extends Database {
  getFirstAsync<Row>(sql: string): Promise<Row | null>;
  serializeAsync(): Promise<Uint8Array>;
}

/** Gives an empty database, or one that holds a copy of a file's bytes. */
export type OpenInMemory = (bytes?: Uint8Array) => Promise<MemoryDatabase>;

export const DATABASE_NAME = 'bands.db';

/** The database in use and the damaged ones kept beside it, as files. */
export interface DatabaseFiles {
  /** The names of those kept aside, in any order. Other names may be among them. */
  names(): Promise<string[]>;
  /** With what its write-ahead log adds. Leaves both as they are. */
  read(name: string): Promise<Uint8Array>;
  /** Gives the file in use this name, and closes it. Cut short, it is still in use or wholly kept. */
  setAside(damaged: Database, name: string): Promise<void>;
}
