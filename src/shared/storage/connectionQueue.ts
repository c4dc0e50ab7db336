import pLimit from 'p-limit';
import { keptAs } from '../failures/failureLog';
import type { Database } from './database';
import { prepareDatabase } from './migrations';

export type InTurn = <T>(task: (database: Database) => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, reads too: on one connection, transactions that overlap undo each other. */
export function connectionQueue(connect: () => Promise<Database>): InTurn {
  const oneAtATime = pLimit(1);
  let database: Database | null = null;
  return (task) =>
    oneAtATime(async () => {
      try {
        if (!database) {
          database = await connect();
          await prepareDatabase(database);
        }
        return await task(database);
      } catch (error) {
        // In a browser a full disk throws straight through SQLite. That connection then refuses
        // later writes, or reports them done and drops them, so the next task gets a new one.
        // If this one cannot even close, the new one rolls back what it left.
        await database?.closeAsync().catch(keptAs('Closing the database'));
        database = null;
        throw error;
      }
    });
}
