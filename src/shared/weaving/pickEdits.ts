import { LIMITS, Refusal } from './limits';
import { replaced } from './lists';
import type { Run } from './runs';
import { mirrorImage, opposite, picksPerRepeat } from './turns';
import type { Design, Pack } from './types';

function spliced(turns: string, index: number, drop: number, add = ''): string {
  return turns.slice(0, index) + add + turns.slice(index + drop);
}

export function rewriteTurns(design: Design, rewrite: (pack: Pack) => string): Design {
  return { ...design, packs: design.packs.map((pack) => ({ ...pack, turns: rewrite(pack) })) };
}

export function flipTurn(design: Design, pickIndex: number, packIndex: number): Design {
  const pack = design.packs[packIndex];
  const turns = spliced(pack.turns, pickIndex, 1, opposite(pack.turns[pickIndex]));
  return { ...design, packs: replaced(design.packs, packIndex, { ...pack, turns }) };
}

/** Puts a copy of a pick next to it. */
export function insertPick(design: Design, pickIndex: number): Design {
  if (picksPerRepeat(design) >= LIMITS.picks.max) {
    throw new Refusal(`A repeat holds at most ${LIMITS.picks.max} picks.`);
  }
  return rewriteTurns(design, ({ turns }) => spliced(turns, pickIndex, 0, turns[pickIndex]));
}

export function addPick(design: Design): Design {
  return insertPick(design, picksPerRepeat(design) - 1);
}

export function deletePick(design: Design, pickIndex: number): Design {
  if (picksPerRepeat(design) <= LIMITS.picks.min) {
    throw new Refusal('The only pick cannot be deleted.');
  }
  return rewriteTurns(design, ({ turns }) => spliced(turns, pickIndex, 1));
}

export function movePick(design: Design, from: number, to: number): Design {
  if (from === to) return design;
  return rewriteTurns(design, ({ turns }) => spliced(spliced(turns, from, 1), to, 0, turns[from]));
}

/** A longer repeat goes on with copies of its last pick, and a shorter one loses its end. */
export function setPickCount(design: Design, picks: number): Design {
  return rewriteTurns(design, ({ turns }) =>
    turns.slice(0, picks).padEnd(picks, turns[turns.length - 1]),
  );
}

function addAfterRun(design: Design, { first, last }: Run, copy: (run: string) => string): Design {
  const needs = picksPerRepeat(design) + last - first + 1;
  if (needs > LIMITS.picks.max) {
    throw new Refusal(`Needs ${needs} picks; a repeat holds ${LIMITS.picks.max}.`);
  }
  return rewriteTurns(design, ({ turns }) =>
    spliced(turns, last + 1, 0, copy(turns.slice(first, last + 1))),
  );
}

export function repeatRun(design: Design, run: Run): Design {
  return addAfterRun(design, run, (turns) => turns);
}

export function mirrorRun(design: Design, run: Run): Design {
  return addAfterRun(design, run, mirrorImage);
}

export function deleteRun(design: Design, { first, last }: Run): Design {
  const count = last - first + 1;
  if (picksPerRepeat(design) - count < LIMITS.picks.min) {
    throw new Refusal('A repeat needs at least one pick. Select fewer to delete.');
  }
  return rewriteTurns(design, ({ turns }) => spliced(turns, first, count));
}
