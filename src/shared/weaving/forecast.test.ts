import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { countedPlan, plannedBand, withBorders, withLength } from '../../../testing/plannedBands';
import { weaveAt } from '../../../testing/weaves';
import { balanceChoices } from '../words/balanceChoices';
import { twistStatus } from '../words/editorTwist';
import { balancePack, packsTwistedByBalancing, twistChanges } from './balance';
import { forecastOf } from './forecast';
import { range } from './lists';
import { weaveAnotherRepeat } from './session';

const statusOf = (band, session?) => twistStatus(forecastOf({ band, limitTurns: 4, session }), 0);
const planned = (band) => ({ ...band, design: { ...band.design, reverseForMe: 'turning' } });
const GAINS = 'Gains 1 turn each repeat:';
const [OUT, BACK] = ['F'.repeat(20), 'B'.repeat(20)];

it.each([
  ['FFFF', null, 'caution', `${GAINS} over the limit at pick 17`],
  ['FFFF', 20, 'caution', `${GAINS} over the limit at pick 17`],
  ['FFFF', 16, 'quiet', `${GAINS} the band ends at pick 16, before the limit`],
  [
    OUT + BACK,
    null,
    'caution',
    'Over the limit from pick 17; peaks at 5 turns on pick 20, then unwinds',
  ],
  ['FB', null, 'quiet', 'Already balanced'],
  [BACK, null, 'danger', 'Over the limit at pick 17'],
])('describes %s in a band of %s picks', (turns, picks, tone, text) => {
  expect(statusOf(withLength(bandTurning(turns), picks))).toEqual({ tone, text });
});

it.each([
  ['FFFF', null, 'Reverses at pick 17, then every 32 picks'],
  ['FFFF', 16, 'No reversal before the band ends at pick 16'],
  ['FB', null, 'Already balanced'],
  [`${OUT}BB`, null, 'Over the limit from pick 17; the motif itself peaks at 5 turns on pick 20'],
])('describes %s in a planned band of %s picks', (turns, picks, text) => {
  expect(statusOf(planned(withLength(bandTurning(turns), picks))).text).toBe(text);
});

it('counts the repeats that were added at the loom', () => {
  const band = withLength(bandTurning('FFFF'), 16);
  const longer = weaveAnotherRepeat(weaveAt(band, 16), band);
  expect(statusOf(band, longer).text).toBe(`${GAINS} over the limit at pick 17`);
});

it('names the reversals that a band on the loom will really have', () => {
  const band = withBorders(bandTurning('FFFF'), [0]);
  expect(statusOf(planned(band), weaveAt(band, 37)).text).toBe(
    'Reverses at picks 37, 89, 121 and so on',
  );
});

it('warns of amber packs too, but not in a band with only its starting pick', () => {
  const passing = (...turns) => forecastOf({ band: bandTurning(...turns), limitTurns: 4 }).passing;
  expect(passing('FFBB', 'FFFF').map(({ pack }) => pack.name)).toEqual(['Pack 2']);
  expect(passing('F')).toEqual([]);
});

it('forecasts a plan as counting pick by pick finds it', () => {
  const wordings = new Set();
  for (const seed of range(1, 250)) {
    const { band, limitTurns, totalPicks } = plannedBand(seed);
    const forecast = forecastOf({ band, limitTurns });
    countedPlan(band.design, limitTurns, 1500).forEach(({ twists, reversals }, packIndex) => {
      const over = twists.findIndex((twist) => Math.abs(twist) > limitTurns * 4) + 1;
      expect(forecast.packs[packIndex].overAt, `seed ${seed}`).toBe(over || null);
      const { text } = twistStatus(forecast, packIndex);
      const [first, gap] = text.match(/\d+/g)?.map(Number) ?? [];
      wordings.add(text.replace(/[\d.]+/g, '#'));
      if (text.includes('then every')) {
        expect(reversals).toEqual(
          range(0, Math.floor((1500 - first) / gap)).map((at) => first + at * gap),
        );
      } else if (text.startsWith('Reverses')) {
        const named = text
          .split(';')[0]
          .match(/\d+/g)
          .map(Number)
          .filter((pick) => pick <= 1500);
        expect(named).toEqual(reversals.filter((pick) => pick <= (totalPicks ?? 1500)).slice(0, 3));
      } else if (!over)
        expect(reversals.filter((pick) => pick <= (totalPicks ?? 1500))).toEqual([]);
    });
  }
  expect(wordings).toContain('Reverses at pick #, then every # picks');
  expect(wordings).toContain('Reverses at picks #, #, # and so on');
});

it('says beforehand how high each choice takes the twist, and whom Balance harms', () => {
  for (const seed of range(1, 80)) {
    const { band, limitTurns } = plannedBand(seed);
    const { design } = band;
    for (const { balance, height, refusal } of balanceChoices({ band, limitTurns })) {
      if (refusal) continue;
      const packs = countedPlan(balance?.design ?? design, limitTurns, 1500);
      const highest = Math.max(...packs.map(({ twists }) => Math.max(...twists.map(Math.abs))));
      expect(height.text, `seed ${seed}`).toContain(` ${highest / 4} turn`);
      expect(height.over).toBe(highest > limitTurns * 4);
    }
    const worse = twistChanges(design, balancePack(design, 'pack0').design).filter(
      (one) => one.worse,
    );
    expect(packsTwistedByBalancing(design, design.packs[0])).toBe(worse.length);
  }
});
