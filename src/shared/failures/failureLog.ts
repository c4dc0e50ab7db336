const MOST_FAILURES = 20;
const MOST_CHARACTERS = 600;
const MOST_CAUSES = 4;

export interface Failure {
  /** What the app was doing, such as "Saving". */
  during: string;
  cause: string;
  times: number;
  lastAt: Date;
}

// In memory, since storage may be what failed. Nothing here leaves the phone.
let failures: Failure[] = [];
const listeners = new Set<() => void>();

function causeOf(error: unknown, depth = 1): string {
  const said = String((error as Error | null)?.message || error);
  const deeper = error instanceof Error && error.cause && depth < MOST_CAUSES;
  return deeper ? `${said}\nCaused by: ${causeOf(error.cause, depth + 1)}` : said;
}

/** Call wherever a failure is caught. One that repeats is counted, so it pushes no other out. */
export function keepFailure(during: string, error: unknown): void {
  const cause = causeOf(error).slice(0, MOST_CHARACTERS);
  const same = failures.find((old) => old.during === during && old.cause === cause);
  const latest = { during, cause, times: (same?.times ?? 0) + 1, lastAt: new Date() };
  failures = [latest, ...failures.filter((old) => old !== same)].slice(0, MOST_FAILURES);
  for (const listener of listeners) listener();
}

/** For `promise.catch`: keeps the cause and gives null. */
export function keptAs(during: string): (error: unknown) => null {
  return (error) => {
    keepFailure(during, error);
    return null;
  };
}

/** Newest first. */
export function keptFailures(): Failure[] {
  return failures;
}

export function watchFailures(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
