import { contentsOf, databaseOf, readDatabase, replaceDatabase } from './browserDatabase';
import { scrollToCell, strokeBetween } from './finger';
import { whole } from './names';

const ROLES = ['button', 'tab', 'radio', 'switch', 'img', 'heading', 'textbox'];

/** Preview's main button, whether or not a weave is under way. */
export const TO_LOOM = /^(Start weaving|Continue pick \d+)$/;

/** Works the app as a person does: by the names of its controls. */
export class Driver {
  constructor(page, url = '/') {
    this.page = page;
    this.url = url;
  }

  /** Looks in the open sheet if there is one, as the rest of the screen is then out of reach. */
  get front() {
    return this.page.locator('[aria-modal="true"], body:not(:has([aria-modal="true"]))');
  }

  find(name, roles = ROLES) {
    const pattern = whole(name);
    return roles
      .map((role) => this.front.getByRole(role, { name: pattern }))
      .reduce((all, one) => all.or(one));
  }

  control(name) {
    return this.find(name, ROLES.slice(0, 4));
  }

  field(name) {
    return this.find(name, ['textbox']);
  }

  text(text) {
    return this.front.getByText(text).filter({ visible: true });
  }

  /** Where a second tap would be taken for a slip, the click waits until it would count. */
  async tap(...names) {
    for (const name of names) await this.control(name).click();
  }

  /** One touch, or a slip's two in the same place, whatever has come to lie there. */
  async touch(control, times = 1) {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    for (let touch = 0; touch < times; touch++) {
      if (touch > 0) await new Promise((resolve) => setTimeout(resolve, 60));
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
    }
  }

  /** Holds one cell of a grid and drags to another. Either may have to be scrolled to. */
  async stroke(from, to) {
    await strokeBetween(this, from, to);
  }

  /** Touches a cell of a grid, which need not be mounted yet. */
  async tapCell(name) {
    await scrollToCell(this, name);
    await this.control(name).tap();
  }

  /** As fast as taps can be sent, with no wait for the screen. */
  async tapTimes(name, times) {
    await this.control(name).evaluate((element, count) => {
      for (let tap = 0; tap < count; tap++) element.click();
    }, times);
  }

  async open() {
    await this.page.goto(this.url);
    await this.control('New band').waitFor();
  }

  async openWith(contents) {
    await this.open();
    await replaceDatabase(this.page, await databaseOf(contents));
    await this.open();
  }

  async edit(band, segment?, sessions = []) {
    await this.openWith({ bands: [band], sessions });
    await this.tap(band.name);
    if (segment) await this.tap(segment);
  }

  async weave(band, session?) {
    await this.edit(band, 'Preview', session ? [session] : []);
    await this.tap(TO_LOOM);
  }

  async createBand(name, cards) {
    await this.tap('New band');
    await this.field('Name').fill(name);
    await this.field('Cards').fill(String(cards));
    await this.tap('Create');
  }

  /** Answers the file chooser with a path, or with `{ name, mimeType, buffer }`. */
  async openFile(file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Open a file');
    await (await chooser).setFiles(file);
  }

  /** Taps, and gives the file that the last tap hands over. */
  async download(...names) {
    const coming = this.page.waitForEvent('download');
    await this.tap(...names);
    const download = await coming;
    return { name: download.suggestedFilename(), path: await download.path() };
  }

  async jumpTo(pick) {
    await this.tap('Jump to pick');
    await this.field('Pick number').fill(String(pick));
    await this.tap('Go');
  }

  /** Tries again if the file was caught in the middle of a write. */
  async stored(tries = 20) {
    try {
      return await contentsOf(await readDatabase(this.page));
    } catch (error) {
      if (tries === 1) throw error;
      await this.page.waitForTimeout(100);
      return this.stored(tries - 1);
    }
  }
}
