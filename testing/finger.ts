/** Longer than the hold that starts a drag. */
const HOLD_MS = 330;

const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Puts a real touch down, which then moves as it is told. */
export async function fingerAt(page, start) {
  const devTools = await page.context().newCDPSession(page);
  let at = start;
  const send = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const end = async (type) => {
    await send(type, []);
    await devTools.detach();
  };
  const moveBy = async (across, down, steps = 8) => {
    for (let step = 0; step < steps; step++) {
      at = { x: at.x + across / steps, y: at.y + down / steps };
      await send('touchMove', [at]);
    }
  };
  await send('touchStart', [at]);
  return {
    hold: (ms = 900) => page.waitForTimeout(ms),
    moveBy,
    moveTo: ({ x, y }) => moveBy(x - at.x, y - at.y, 2),
    lift: () => end('touchEnd'),
    cancel: () => end('touchCancel'),
  };
}

export async function fingerOn(app, name) {
  return fingerAt(app.page, middleOf(await app.control(name).boundingBox()));
}

/** Where a cell lies in its grid, counted rightward and downward, and the names of its kind. */
function placeOf(name) {
  const turn = /^Pick (\d+), card (\d+)/.exec(name);
  if (turn) return { kind: '^Pick \\d+, card \\d', column: Number(turn[2]), row: -turn[1] };
  const [, card, hole] = /^Card (\d+) (?:hole (\w))?/.exec(name);
  return { kind: '^Card \\d+ hole', column: Number(card), row: hole ? 'ABCD'.indexOf(hole) : 4 };
}

/** Runs in the page: a mounted cell, and the box through which its grid is seen. It can scroll it. */
function surveyGrid({ kind, by }) {
  const cells = [...document.querySelectorAll('[aria-label]')].filter((element) =>
    new RegExp(kind).test(element.ariaLabel),
  );
  const view = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  for (let parent = cells[0].parentElement; parent; parent = parent.parentElement) {
    const { overflowX, overflowY } = getComputedStyle(parent);
    if (overflowX === 'visible') continue;
    if (by && overflowX === 'auto') parent.scrollLeft += by.x;
    if (by && overflowY === 'auto') parent.scrollTop += by.y;
    const box = parent.getBoundingClientRect();
    for (const side of ['left', 'top']) view[side] = Math.max(view[side], box[side]);
    for (const side of ['right', 'bottom']) view[side] = Math.min(view[side], box[side]);
  }
  // The cell where a stroke began waits out of place once it has scrolled away.
  const offCentre = (cell) =>
    Math.abs(cell.getBoundingClientRect().x - (view.left + view.right) / 2);
  const [sample] = cells.sort((a, b) => offCentre(a) - offCentre(b));
  return { name: sample.ariaLabel, box: sample.getBoundingClientRect().toJSON(), view };
}

/** The middle of a cell, mounted or not, and the nearest point that is well inside the view. */
async function locate(page, name, by?) {
  const wanted = placeOf(name);
  const { box, view, ...sample } = await page.evaluate(surveyGrid, { kind: wanted.kind, by });
  const known = placeOf(sample.name);
  const x = middleOf(box).x + (wanted.column - known.column) * box.width;
  const y = middleOf(box).y + (wanted.row - known.row) * box.height;
  const within = (margin) => ({
    x: Math.max(view.left + margin, Math.min(view.right - margin, x)),
    y: Math.max(view.top + margin, Math.min(view.bottom - margin, y)),
  });
  return { x, y, within };
}

const inView = (cell) => Math.hypot(cell.within(16).x - cell.x, cell.within(16).y - cell.y) < 1;

/** Scrolls a grid as far as it takes to have a cell in view. */
export async function scrollToCell(app, name) {
  const { x, y, within } = await locate(app.page, name);
  const near = within(22);
  await locate(app.page, name, { x: x - near.x, y: y - near.y });
  await app.page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  await app.control(name).tap({ trial: true });
}

export async function strokeBetween(app, from, to) {
  await scrollToCell(app, to);
  await scrollToCell(app, from);
  const finger = await fingerOn(app, from);
  await finger.hold(HOLD_MS);
  // Waits at the edge while the grid scrolls, and comes back in once the cell is there.
  const deadline = Date.now() + 20_000;
  for (let settled = 0; settled < 2;) {
    if (Date.now() > deadline) throw new Error(`A stroke from ${from} never reached ${to}`);
    const cell = await locate(app.page, to);
    await finger.moveTo(cell.within(inView(cell) ? 16 : 4));
    settled = inView(cell) ? settled + 1 : 0;
  }
  await finger.lift();
}
