import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDesign } from '../../../testing/arbitraries';
import { bandTurning } from '../../../testing/bands';
import { stitchRows } from '../../../testing/stitchRows';
import { sideEffects, tooLong } from '../words/balanceWords';
import { balanceInFewestPicks, balanceKeepingPattern, balancePack, twistChanges } from './balance';
import { setOnSwivels } from './packEdits';
import { clothOf } from './stitches';
import { packTwist } from './twist';

const RUNS = { numRuns: 2000 };
const net = (turns) => [...turns].reduce((sum, turn) => sum + (turn === 'F' ? 1 : -1), 0);
const turnsOf = (design) => design.packs.map((pack) => pack.turns);

function expectOnlyAppended(before, plan) {
  expect(plan.design.cards).toBe(before.cards);
  plan.design.packs.forEach(({ turns }, index) => {
    expect(turns.startsWith(before.packs[index].turns)).toBe(true);
    expect(turns).toHaveLength(before.packs[index].turns.length + plan.added);
  });
}

it('Balance only appends, leaves its pack at 0, and has the others keep their last turn', () => {
  fc.assert(
    fc.property(anyDesign(), (design) => {
      const plan = balancePack(design, design.packs[0].id);
      expectOnlyAppended(design, plan);
      const [own, ...others] = turnsOf(plan.design);
      expect(net(own)).toBe(0);
      expect(plan.added).toBe(Math.abs(net(design.packs[0].turns)));
      for (const turns of others) expect(turns.slice(-plan.added - 1)).toMatch(/^(F+|B+)$/);
    }),
    RUNS,
  );
});

it.each([balanceKeepingPattern, balanceInFewestPicks].map((plan) => [plan.name, plan]))(
  '%s only appends, and leaves every pack that is not on swivels at 0',
  (_, planFor) => {
    fc.assert(
      fc.property(anyDesign(), fc.boolean(), (plain, swivels) => {
        const design = setOnSwivels(plain, plain.packs[0].id, swivels);
        const plan = planFor(design);
        expectOnlyAppended(design, plan);
        for (const pack of plan.design.packs) if (!pack.onSwivels) expect(net(pack.turns)).toBe(0);
      }),
      RUNS,
    );
  },
);

it('Fewest picks is as short as a search of every ending finds', () => {
  const endings = (length) =>
    length === 0 ? [''] : endings(length - 1).flatMap((start) => [`${start}F`, `${start}B`]);
  fc.assert(
    fc.property(anyDesign({ maxPacks: 4, maxPicks: 8 }), (design) => {
      const canEnd = (turns, length) => endings(length).some((more) => net(turns + more) === 0);
      let shortest = 0;
      while (!turnsOf(design).every((turns) => canEnd(turns, shortest))) shortest++;
      expect(balanceInFewestPicks(design).added).toBe(shortest);
    }),
    { numRuns: 1000 },
  );
});

it('Fewest picks raises no peak above its old one or 1 turn', () => {
  fc.assert(
    fc.property(anyDesign(), (design) => {
      balanceInFewestPicks(design).design.packs.forEach((pack, index) => {
        const old = packTwist(design.packs[index], 4).peak;
        expect(packTwist(pack, 4).peak).toBeLessThanOrEqual(Math.max(old, 4));
      });
    }),
    RUNS,
  );
});

it('Fewest picks lets a pack on swivels go on with its own sequence', () => {
  const design = setOnSwivels(bandTurning('FFFFFF', 'FFFBFF', 'FBFBFB').design, 'pack0', true);
  const added = turnsOf(balanceInFewestPicks(design).design).map((turns) => turns.slice(6));
  expect(added).toEqual(['FFFF', 'BBBB', 'BBFF']);
});

it('Keep the pattern repeats the colours if only borders are twisted, and mirrors them if not', () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyDesign(), (design) => {
      const picks = design.packs[0].turns.length;
      const twisted = (card) => net(design.packs.find(({ id }) => id === card.packId).turns) !== 0;
      const borders = design.cards.filter(twisted).every(({ holes }) => new Set(holes).size === 1);
      const rows = stitchRows(clothOf(balanceKeepingPattern(design).design), picks * 2);
      const colours = rows.map((row) => row.colours);
      const first = colours.slice(0, picks);
      expect(colours.slice(picks)).toEqual(borders ? first : first.toReversed());
      seen.add(borders);
    }),
    RUNS,
  );
  expect(seen.size).toBe(2);
});

it('says why 201 forward picks cannot be balanced', () => {
  expect(balancePack(bandTurning('F'.repeat(200)).design, 'pack0').fits).toBe(true);
  const plan = balancePack(bandTurning('F'.repeat(201)).design, 'pack0');
  expect(plan.fits).toBe(false);
  expect(tooLong(plan)).toMatch(/^Needs 402 picks; a repeat holds 400\. Reverse for me/);
});

it('tells which other packs changed, from what to what', () => {
  const { design } = bandTurning('FFFF', 'FFBB', 'FFFB');
  const [, ...others] = twistChanges(design, balancePack(design, 'pack0').design);
  expect(sideEffects(others)).toBe(
    '1 other pack is now twisted. Pack 2 from 0 to −1, Pack 3 from 0.5 to −0.5.',
  );
});
