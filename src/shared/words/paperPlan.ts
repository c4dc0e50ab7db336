import type { WeaveAhead } from '../weaving/forecast';
import type { Course } from '../weaving/legs';
import { courseOf } from '../weaving/plan';
import { rowAhead } from '../weaving/rows';
import { passAt } from '../weaving/swingCourse';
import { picksPerRepeat } from '../weaving/turns';
import type { Design } from '../weaving/types';
import type { Plan, Swing } from '../weaving/weaveTypes';
import { planSummary } from './balanceWords';
import { counted } from './counts';
import { packLabels } from './packLabels';

const AS_WRITTEN = 'weave the table as written, over and over.';

/** Three passes say it all, as the last two then take turns. */
function swingSteps(swing: Swing, rows: number): string[] {
  let pick = 1;
  const steps = [1, 2, 3].map((step) => {
    const { from, until, direction, position } = passAt(swing, 1, pick);
    pick = until + 1;
    const row = rowAhead(position, direction, rows);
    const way = direction > 0 ? 'counting up, as written' : 'counting down, each turn opposite';
    return `Step ${step}, from pick ${from}: ${counted(until - from + 1, 'pick')} from row ${row}, ${way}.`;
  });
  return [
    ...steps,
    `Then repeat steps 2 and 3 to the end. Counting up, row 1 follows row ${rows}; counting down, row ${rows} follows row 1.`,
  ];
}

/** Every reversal up to the band's end, or up to where they begin to go round if that is sooner. */
function borderSteps(course: Course, way: Plan['way'], lastPick: number): string {
  const seen = course.seenBy(1);
  const picks: number[] = [];
  for (let leg = course.legAt(1); leg.until + 1 < Math.min(seen, lastPick + 1);) {
    picks.push(leg.until + 1);
    leg = course.legAt(leg.until + 1);
  }
  if (picks.length === 0) return AS_WRITTEN;
  const at = `${picks.length === 1 ? 'pick' : 'picks'} ${picks.join(', ')}`;
  const steps =
    way === 'flipping'
      ? `${AS_WRITTEN} Flip the cards before ${at}.`
      : `go through the table in order, over and over. Reverse at ${at}.`;
  if (seen === Infinity || seen > lastPick) return steps;
  const period = course.seenBy(seen) - seen;
  return `${steps} From pick ${seen - period} on, each of these comes again every ${counted(period, 'pick')}.`;
}

/** Reverse for me from pick 1, in paragraphs whose length does not grow with the band's. */
export function planOnPaper(design: Design, weave: WeaveAhead): string[] {
  const plan = weave.plan!;
  const labels = packLabels(design.packs);
  const pattern: string[] = [];
  const bordersBySteps = new Map<string, string[]>();
  design.packs.forEach((pack, packIndex) => {
    if (!(pack.id in plan.borders)) return pattern.push(labels[packIndex]);
    const course = courseOf(pack, pack.id, { from: 1, position: 0, plan });
    const steps = borderSteps(course, plan.way, weave.ahead.lastPick);
    bordersBySteps.set(steps, [...(bordersBySteps.get(steps) ?? []), labels[packIndex]]);
  });

  const paragraphs = [`${planSummary(weave)} A row is a numbered line of the Turning table.`];
  if (pattern.length > 0) {
    const who = `Pattern (${pattern.join(', ')}):`;
    if (!plan.swing) paragraphs.push(`${who} ${AS_WRITTEN}`);
    else
      paragraphs.push(
        `${who} follow these steps.`,
        ...swingSteps(plan.swing, picksPerRepeat(design)),
      );
  }
  for (const [steps, who] of bordersBySteps)
    paragraphs.push(`Border (${who.join(', ')}): ${steps}`);
  if (bordersBySteps.size === 0) return paragraphs;
  const reversing =
    plan.way === 'flipping'
      ? 'To flip a card, swing it about its upright axis, so that its slant changes.'
      : 'From a reversal on, each of its turns is opposite to the table, until the next one puts it back.';
  return [
    ...paragraphs,
    `A border keeps its own place in the table, starting on row 1. ${reversing}`,
  ];
}
