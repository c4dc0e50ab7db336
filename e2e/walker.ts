import { NOW } from '../testing/bands';
import { Driver } from '../testing/driver';

const BETWEEN_TAPS_MS = 150;
const PAUSE_MS = 450;
// The same on both pages, and a toast from either tap runs out within the same step.
const STEP_MS = 1100;

/** Runs in the page. A kind is a name without its numbers and its state. */
function installEyes() {
  const all = (selector, root = document) =>
    [...root.querySelectorAll(selector)].filter(
      (one) => one.offsetParent && !one.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
  const front = () => document.querySelector('[aria-modal="true"]') ?? document.body;
  const controls = () => all('[role=button], [role=tab], [role=radio], [role=switch]', front());
  const nameOf = (one) => one?.ariaLabel ?? one?.textContent ?? '';
  const kindOf = (one) =>
    one?.role === 'radio' && !one.textContent
      ? 'A yarn'
      : nameOf(one)
          .split(',')[0]
          .replace(/ ?(\d+|hole \w|\bcopy)/g, '') || 'A number';
  const undoOffer = () =>
    all('[role=alert]')
      .map(nameOf)
      .find((text) => text.endsWith('Undo'));
  let aimed;
  const isUnderFinger = () => aimed.control.contains(document.elementFromPoint(aimed.x, aimed.y));

  window.eyes = {
    look: () => ({
      place: [
        ...new Set([all('h1')[0], all('h1', front())[0]]),
        ...all('[role=tab][aria-selected=true]'),
      ]
        .map(kindOf)
        .join(' / '),
      controls: controls().map((one, index) => ({
        index,
        name: nameOf(one),
        kind: kindOf(one),
        checked: one.ariaChecked,
      })),
    }),
    aim(index) {
      // A sheet's empty field would refuse its button.
      for (const field of all('[aria-modal="true"] input').filter(({ value }) => !value)) {
        Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(
          field,
          field.ariaLabel === 'Name' ? 'Test 9' : '17',
        );
        field.dispatchEvent(new Event('input', { bubbles: true }));
      }
      const control = controls()[index];
      control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { x, y, width, height } = control.getBoundingClientRect();
      aimed = {
        control,
        kind: kindOf(control),
        x: x + width / 2,
        y: y + height / 2,
        offer: undoOffer(),
      };
      // A toast that covers the control takes the first tap.
      aimed.covered = !isUnderFinger();
      return [aimed.x, aimed.y];
    },
    /** The same control is under the finger, and it has not just said that it removed something. */
    stayedPut: () =>
      !aimed.covered &&
      isUnderFinger() &&
      kindOf(aimed.control) === aimed.kind &&
      (!undoOffer() || undoOffer() === aimed.offer),
  };
}

/** The app under a clock that moves only when told to, so that a busy machine changes nothing. */
export class Walker {
  static async start(browser, options, contents) {
    const page = await browser.newPage(options);
    await page.addInitScript(installEyes);
    await page.clock.install({ time: NOW });
    const walker = Object.assign(new Walker(), { page, app: new Driver(page) });
    await walker.app.openWith(contents);
    await walker.app
      .control(/, Edited /)
      .nth(contents.bands.length - 1)
      .waitFor();
    await page.clock.pauseAt(Date.parse(NOW) + 3_600_000);
    return walker;
  }

  look() {
    return this.page.evaluate(() => window.eyes.look());
  }

  async touchThenWait(point, ms) {
    if (point) await this.page.touchscreen.tap(...point);
    await this.page.clock.runFor(ms);
  }

  async doubleTap({ index }) {
    const point = await this.page.evaluate((at) => window.eyes.aim(at), index);
    await this.touchThenWait(point, BETWEEN_TAPS_MS);
    await this.touchThenWait(point, STEP_MS - BETWEEN_TAPS_MS);
  }

  /** Once, unless the control stays put: then both taps of a double tap are meant. */
  async tapAsMeant({ index }) {
    const point = await this.page.evaluate((at) => window.eyes.aim(at), index);
    await this.touchThenWait(point, PAUSE_MS);
    const again = await this.page.evaluate(() => window.eyes.stayedPut());
    await this.touchThenWait(again && point, STEP_MS - PAUSE_MS);
  }

  /** Without times, and with each id replaced by its order of appearance, as ids are random. */
  async stored() {
    const { bands, sessions } = await this.app.stored();
    const oldestFirst = bands.toSorted((a, b) =>
      (a.createdAt + a.name).localeCompare(b.createdAt + b.name),
    );
    const ids = new Set();
    let text = JSON.stringify(
      oldestFirst.map((band) => [band, sessions.find(({ bandId }) => bandId === band.id)]),
      (key, value) => {
        if (key === 'id') ids.add(value);
        return key.endsWith('At') ? undefined : value;
      },
    );
    [...ids].forEach((id, order) => (text = text.replaceAll(id, `#${order}`)));
    return JSON.parse(text);
  }

  close() {
    return this.page.close();
  }
}
