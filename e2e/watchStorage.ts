/**
 * Runs in the page. Counts the requests that SQLite's worker has yet to answer, and refuses every
 * write while `storage.failing` is set, and any query that holds the text in `storage.unreadable`.
 */
function watch() {
  const storage = (window.storage = { waiting: 0, failing: false, unreadable: null });
  const [post, setItem] = [Worker.prototype.postMessage, Storage.prototype.setItem];
  const heard = new WeakSet();
  const asked = new Set();
  Worker.prototype.postMessage = function (message, ...rest) {
    if (!heard.has(this)) {
      heard.add(this);
      this.addEventListener('message', ({ data }) => asked.delete(data.id) && storage.waiting--);
    }
    const sql = message.data?.source ?? '';
    const writes = /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    if (writes ? storage.failing : storage.unreadable && sql.includes(storage.unreadable)) {
      const data = { id: message.id, error: 'disk I/O error' };
      setTimeout(() => this.dispatchEvent(new MessageEvent('message', { data })));
      return;
    }
    if (message.data?.nativeDatabaseId !== undefined) storage.waiting = asked.add(message.id).size;
    post.call(this, message, ...rest);
  };
  Storage.prototype.setItem = function (...entry) {
    if (storage.failing) throw new Error('Quota exceeded');
    setItem.apply(this, entry);
  };
}

export async function watchStorage(page) {
  await page.addInitScript(watch);
  return {
    setFailing: (failing) => page.evaluate((on) => (window.storage.failing = on), failing),
    /** From the next opening of the app, until `allowReads`. */
    refuseReads: (sql) => page.addInitScript((text) => (window.storage.unreadable = text), sql),
    allowReads: () => page.evaluate(() => (window.storage.unreadable = null)),
    // Each answer leads to the next request within its own task, so 0 means that all is written.
    settled: () => page.waitForFunction(() => window.storage.waiting === 0),
  };
}
