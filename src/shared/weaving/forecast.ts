import type { Lane } from './lanes';
import { loomOf, type Loom } from './loom';
import type { Ahead } from './loomTwist';
import { makePlan } from './plan';
import { placeOf, resumeSession, totalPicksOf } from './session';
import { freshHistory, untwisted } from './stretches';
import { picksPerRepeat } from './turns';
import { packTwist, type PackTwist } from './twist';
import type { Band, Design, Pack } from './types';
import type { Plan, WeaveSession } from './weaveTypes';

/** A band with all else that decides how it will be woven. */
export interface Project {
  band: Band;
  limitTurns: number;
  session?: WeaveSession;
}

/** The weave still to come: from the current pick on the loom, or else from pick 1. */
export interface WeaveAhead {
  loom: Loom;
  plan: Plan | null;
  ahead: Ahead;
}

/** Another design can be tried in place of the band's own. Nothing is changed. */
export function weaveAhead(project: Project, design = project.band.design): WeaveAhead {
  const { limitTurns, session } = project;
  const band = { ...project.band, design };
  const resumed = session && resumeSession(session, band, limitTurns);
  const history = resumed?.history ?? freshHistory(design, limitTurns);
  return {
    loom: loomOf(design, history),
    plan: history.stretches[history.stretches.length - 1].plan,
    ahead: {
      pick: resumed ? placeOf(resumed) : 1,
      lastPick: totalPicksOf(band, session) ?? Infinity,
      limitTurns,
    },
  };
}

export interface PackForecast extends Omit<PackTwist, 'state'> {
  pack: Pack;
  /** 'motif' is a pack that gains twist, and passes the limit even with Reverse for me. */
  state: PackTwist['state'] | 'planned' | 'motif';
  /** The first pick over the limit. Null if this band has none. */
  overAt: number | null;
}

export interface Forecast {
  limitTurns: number;
  totalPicks: number | null;
  packs: PackForecast[];
  /** The packs to warn of, red or amber. None while the band has only its starting pick. */
  passing: PackForecast[];
  /** Null while Reverse for me is off. */
  planned: WeaveAhead | null;
}

function stateUnder(plan: Plan | null, pack: Pack, twist: PackTwist): PackForecast['state'] {
  const { state, firstPickOver } = twist;
  if (!plan || state === 'swivels') return state;
  if (pack.id in plan.borders) return state === 'balanced' ? state : 'planned';
  if (!plan.swing) return state;
  if (firstPickOver === null || firstPickOver > plan.swing.high) return 'planned';
  return state === 'peaks' ? state : 'motif';
}

export function forecastOf(
  project: Project,
  totalPicks = totalPicksOf(project.band, project.session),
): Forecast {
  const { band, limitTurns, session } = project;
  const { design } = band;
  const weave = design.reverseForMe === 'off' ? null : weaveAhead(project);
  const planned = weave && {
    ...weave,
    ahead: { ...weave.ahead, lastPick: totalPicks ?? Infinity },
  };
  // The states describe the design, so they go by the plan from pick 1 wherever the weaver is.
  const plan =
    planned && (session ? makePlan(design, limitTurns, untwisted(design)) : planned.plan);
  const packs = design.packs.map((pack): PackForecast => {
    const twist = packTwist(pack, limitTurns);
    const state = stateUnder(plan, pack, twist);
    const held = state === 'planned' || state === 'swivels';
    const endsFirst = (twist.firstPickOver ?? 0) > (totalPicks ?? Infinity);
    return { ...twist, pack, state, overAt: held || endsFirst ? null : twist.firstPickOver };
  });
  const passing = hasBegun(design) ? packs.filter(({ overAt }) => overAt !== null) : [];
  return { limitTurns, totalPicks, packs, passing, planned };
}

const hasBegun = (design: Design): boolean => picksPerRepeat(design) > 1;

export const isRed = ({ state }: PackForecast): boolean => state === 'reverse';

export const laneOfPack = ({ loom }: WeaveAhead, packIndex: number): Lane =>
  loom.packs[packIndex].strands[0].lane;

/** The picks between reversals from this one on, or null unless that is the same for ever. */
export function steadyGap(lane: Lane, reversal: number): number | null {
  const gap = lane.legAt(reversal).until - reversal + 1;
  for (const { from, until } of lane.legsBetween(reversal, Infinity)) {
    if (until - from + 1 !== gap) return null;
  }
  return gap === Infinity ? null : gap;
}
