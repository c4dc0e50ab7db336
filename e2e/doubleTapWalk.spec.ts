import { bandTurning, seeded } from '../testing/bands';
import { PHONE, SMALL_PHONE } from '../testing/chromium';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';
import { Walker } from './walker';

const MOST_STEPS = 260;
// These end in the system's own sheets, at a time that no test can set.
const LEAVES_THE_APP = /^(PDF|Picture|Band file|Open a file|Back up everything)/;
// Kept until a place has nothing else to try.
const WAY_OUT = /^(Go back|Done|Cancel|Delete$|Finish|Start again)/;

function library() {
  const band = bandTurning('F'.repeat(18), 'FFB'.repeat(6), 'FB'.repeat(9));
  const short = { ...band, id: 'short', name: 'Test 2', warp: { ...band.warp, lengthCm: 10 } };
  return {
    bands: [band, short, { ...band, id: 'spare', name: 'Test 3' }],
    sessions: [weaveAt(band, 17), weaveAt(short, Infinity)],
  };
}

/** Tries each kind of control in each place once, and goes back by known ways to what is left. */
function explorer(random) {
  const places = new Map();
  const anyOf = (items) => items[random(items.length)];
  const untried = ({ kinds, leadsTo }) => kinds.filter((kind) => !leadsTo.has(kind));

  function wayToUntried(start) {
    const firstSteps = new Map([[start, null]]);
    for (const [place, firstStep] of firstSteps) {
      const { kinds, leadsTo } = places.get(place);
      if (untried({ kinds, leadsTo }).length > 0) return firstStep;
      for (const kind of kinds.toSorted((a, b) => WAY_OUT.test(a) - WAY_OUT.test(b))) {
        if (!firstSteps.has(leadsTo.get(kind)))
          firstSteps.set(leadsTo.get(kind), firstStep ?? kind);
      }
    }
  }

  let last;
  return {
    tried: () =>
      [...places].flatMap(([place, { leadsTo }]) =>
        [...leadsTo.keys()].map((kind) => `${place}: ${kind}`),
      ),
    choose({ place, controls }) {
      if (last) places.get(last.place).leadsTo.set(last.kind, place);
      const kinds = [...new Set(controls.map(({ kind }) => kind))].filter(
        (kind) => !LEAVES_THE_APP.test(kind),
      );
      places.set(place, { kinds, leadsTo: places.get(place)?.leadsTo ?? new Map() });
      const fresh = untried(places.get(place));
      const staying = fresh.filter((kind) => !WAY_OUT.test(kind));
      const kind = anyOf(staying.length > 0 ? staying : fresh) ?? wayToUntried(place);
      last = { place, kind };
      return kind && anyOf(controls.filter((control) => control.kind === kind));
    },
  };
}

for (const viewport of [SMALL_PHONE, PHONE]) {
  test(`at ${viewport.width} wide, double taps do what single taps do`, async ({
    browser,
    baseURL,
  }) => {
    test.setTimeout(300_000);
    const [steady, slipping] = await Promise.all(
      [1, 2].map(() => Walker.start(browser, { baseURL, viewport, hasTouch: true }, library())),
    );
    const walk = explorer(seeded(viewport.width));
    let view = await steady.look();
    for (let step = 0; step < MOST_STEPS; step++) {
      const control = walk.choose(view);
      if (!control) break;
      const slip = `a double tap on “${control.name}” in ${view.place}`;
      await Promise.all([steady.tapAsMeant(control), slipping.doubleTap(control)]);
      await expect(async () => {
        const views = await Promise.all([steady.look(), slipping.look()]);
        expect(views[1], slip).toEqual(views[0]);
        [view] = views;
      }).toPass({ timeout: 5000 });
      expect(
        view.controls.map(({ name }) => name),
        slip,
      ).not.toContain('Retry');
    }
    await expect(async () => expect(await slipping.stored()).toEqual(await steady.stored())).toPass(
      { timeout: 10_000 },
    );
    console.log(`The walk double-tapped ${walk.tried().length} kinds of control.`);
    expect(walk.tried().length).toBeGreaterThan(100);
    await Promise.all([steady.close(), slipping.close()]);
  });
}
