import * as v from 'valibot';
import { isUsableId } from '../input/validBand';
import { isWithin, LIMITS } from '../weaving/limits';
import { cachedBy } from '../weaving/lists';
import type { Mark, Plan, Stretch, StretchPack, WeaveHistory } from '../weaving/weaveTypes';

/** Keep so many letters at the start and at the end, and put these between them. */
type Splice = [start: number, end: number, between: string];

/** A stretch as its difference from the one before. Null removes a pack or a card. */
interface StoredStretch extends Pick<Stretch, 'from' | 'position' | 'plan'> {
  packs: Record<string, { turns: Splice; leadCardId?: string } | null>;
  packIdByCard: Record<string, string | null>;
}

export interface StoredHistory extends Omit<WeaveHistory, 'stretches'> {
  stretches: StoredStretch[];
}

function spliceBetween(before: string, after: string): Splice {
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) start++;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end++;
  return [start, end, after.slice(start, after.length - end)];
}

function spliced(before: string, [start, end, between]: Splice): string {
  return before.slice(0, start) + between + before.slice(before.length - end);
}

function difference<T, Stored>(
  before: Record<string, T>,
  after: Record<string, T>,
  store: (value: T, old?: T) => Stored,
): Record<string, Stored | null> {
  const changes: Record<string, Stored | null> = {};
  for (const id in before) if (!(id in after)) changes[id] = null;
  for (const id in after) if (after[id] !== before[id]) changes[id] = store(after[id], before[id]);
  return changes;
}

function applied<T, Stored>(
  before: Record<string, T>,
  changes: Record<string, Stored | null>,
  restore: (stored: Stored, old?: T) => T,
): Record<string, T> {
  const after = { ...before };
  for (const [id, stored] of Object.entries(changes)) {
    if (stored === null) delete after[id];
    else after[id] = restore(stored, before[id]);
  }
  return after;
}

const NOTHING: Pick<Stretch, 'packs' | 'packIdByCard'> = { packs: {}, packIdByCard: {} };

const storedStretches = cachedBy((stretches: Stretch[]): StoredStretch[] =>
  stretches.map((stretch, index) => {
    const before = stretches[index - 1] ?? NOTHING;
    return {
      ...stretch,
      packs: difference(before.packs, stretch.packs, ({ turns, leadCardId }, old) => ({
        turns: spliceBetween(old?.turns ?? '', turns),
        ...(leadCardId !== old?.leadCardId && { leadCardId }),
      })),
      packIdByCard: difference(before.packIdByCard, stretch.packIdByCard, (packId) => packId),
    };
  }),
);

/** Ready for JSON. An edit takes as much room as it changed, whatever the size of the band. */
export function storedHistory(history: WeaveHistory): StoredHistory {
  return { ...history, stretches: storedStretches(history.stretches) };
}

// Far past any band, and small enough that no count of picks or turns can run away.
const MOST = 2_000_000;

const whole = v.pipe(v.number(), v.integer(), v.minValue(-MOST), v.maxValue(MOST));
const size = v.pipe(whole, v.minValue(0));
export const pickSchema = v.pipe(whole, v.minValue(1));
const id = v.pipe(v.string(), v.check(isUsableId));
const sign = v.picklist([1, -1]);
const bounds = { low: whole, high: whole };
const hasRoom = ({ low, high }: { low: number; high: number }): boolean => low < high;

const planSchema: v.GenericSchema<Plan> = v.object({
  limitTurns: pickSchema,
  way: v.picklist(['turning', 'flipping']),
  swivelPackIds: v.array(id),
  borders: v.record(
    id,
    v.object({ sign, room: v.nullable(v.pipe(v.object(bounds), v.check(hasRoom))) }),
  ),
  swing: v.nullable(
    v.pipe(
      v.object({ ...bounds, start: whole, direction: sign, firstTurn: whole }),
      v.check(
        ({ low, high, start, direction, firstTurn }) =>
          low < high &&
          (direction > 0 ? firstTurn >= Math.max(start, high) : firstTurn <= Math.min(start, low)),
      ),
    ),
  ),
});

const markSchema: v.GenericSchema<Mark> = v.variant('kind', [
  v.object({ kind: v.picklist(['reversal', 'flip']), pick: pickSchema, cardIds: v.array(id) }),
  v.object({ kind: v.literal('untwist'), pick: pickSchema, zeroByCard: v.record(id, whole) }),
]);

const historySchema: v.GenericSchema<StoredHistory> = v.object({
  stretches: v.array(
    v.object({
      from: pickSchema,
      position: size,
      plan: v.nullable(planSchema),
      packs: v.record(
        id,
        v.nullable(
          v.object({
            turns: v.tuple([size, size, v.pipe(v.string(), v.regex(/^[FB]*$/))]),
            leadCardId: v.optional(id),
          }),
        ),
      ),
      packIdByCard: v.record(id, v.nullable(id)),
    }),
  ),
  marks: v.array(markSchema),
  extension: v.nullable(v.object({ picks: pickSchema, lengthCm: v.number() })),
});

function hangsTogether({ from, packs, packIdByCard }: Stretch, earlier: Stretch[]): boolean {
  const rows = new Set(Object.values(packs).map(({ turns }) => turns.length));
  const [picks] = rows;
  const known = earlier[0]?.packIdByCard ?? packIdByCard;
  const cards = Object.entries(packIdByCard);
  return (
    (earlier.length > 0 ? from >= earlier[earlier.length - 1].from : from === 1) &&
    rows.size === 1 &&
    isWithin(picks, LIMITS.picks) &&
    Object.keys(packs).length <= LIMITS.packs.max &&
    Object.values(packs).every(({ leadCardId }) => leadCardId !== '') &&
    cards.length > 0 &&
    cards.every(([cardId, packId]) => Object.hasOwn(packs, packId) && Object.hasOwn(known, cardId))
  );
}

/** Throws unless the data is a whole history. */
export function parseHistory(data: unknown): WeaveHistory {
  const stored = v.parse(historySchema, data);
  const stretches: Stretch[] = [];
  for (const changes of stored.stretches) {
    const before = stretches[stretches.length - 1] ?? NOTHING;
    const stretch = {
      ...changes,
      packs: applied(before.packs, changes.packs, ({ turns, leadCardId }, old): StretchPack => ({
        turns: spliced(old?.turns ?? '', turns),
        leadCardId: leadCardId ?? old?.leadCardId ?? '',
      })),
      packIdByCard: applied(before.packIdByCard, changes.packIdByCard, (packId) => packId),
    };
    if (!hangsTogether(stretch, stretches)) {
      throw new Error(`The turning from pick ${stretch.from} does not hang together`);
    }
    stretches.push(stretch);
  }
  if (stretches.length === 0) throw new Error('The weave has no turning');
  return { ...stored, stretches };
}
