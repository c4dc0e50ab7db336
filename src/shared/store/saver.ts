import { keepFailure } from '../failures/failureLog';

type Write = () => Promise<void> | void;

export interface Saver {
  /** Writes at once. A newer write under the same key replaces one that is still waiting. */
  save(key: string, write: Write): void;
  drop(key: string): void;
  retry(): void;
}

/** Lives outside the screens, so a failed write stays pending after its screen has closed. */
export function createSaver(onResult: (failed: boolean) => void): Saver {
  // In the order first asked for, which puts a new band ahead of its weave.
  const pending = new Map<string, Write>();
  let running = false;
  let wanted = false;

  /** A write that was replaced meanwhile keeps its turn: a weave cannot be saved before its band. */
  async function writeLatest(key: string): Promise<void> {
    for (let write = pending.get(key); write; write = pending.get(key)) {
      await write();
      if (pending.get(key) === write) pending.delete(key);
    }
  }

  async function run(): Promise<void> {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted) {
      wanted = false;
      let failed = false;
      for (const key of pending.keys()) {
        try {
          await writeLatest(key);
        } catch (error) {
          keepFailure('Saving', error);
          failed = true;
        }
      }
      onResult(failed);
    }
    running = false;
  }

  return {
    save(key, write) {
      pending.set(key, write);
      void run();
    },
    drop: (key) => pending.delete(key),
    retry: () => void run(),
  };
}
