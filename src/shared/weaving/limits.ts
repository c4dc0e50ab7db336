export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  cards: { min: 2, max: 80 },
  packs: { min: 1, max: 30 },
  picks: { min: 1, max: 400 },
  colours: { min: 1, max: 12 },
  startingColours: { min: 2, max: 4 },
  bandName: { min: 1, max: 60 },
  packName: { min: 1, max: 30 },
  colourLabel: { min: 0, max: 20 },
  lengthCm: { min: 1, max: 10_000 },
  fringeCm: { min: 0, max: 200 },
  wasteCm: { min: 0, max: 300 },
  takeUpPct: { min: 0, max: 50 },
  picksPerCm: { min: 1, max: 30 },
  twistLimit: { min: 2, max: 20 },
  previewZoom: { min: -5, max: 6 },
  openEndedPick: { min: 1, max: 999_999 },
} satisfies Record<string, Range>;

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** An edit or an entry that the rules do not allow. Its message is written for the weaver. */
export class Refusal extends Error {}

/** Runs a step that may be refused, and gives the refusal as a value. */
export function attempt<T>(step: () => T): T | Refusal {
  try {
    return step();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
