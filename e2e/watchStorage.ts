/**
 * Runs in the page. Counts the requests that SQLite's worker has yet to answer, and refuses every
 * write while `storage.failing` is set.
 */
function watch() {
  const storage = (window.storage = { waiting: 0, failing: false });
  const [post, setItem] = [Worker.prototype.postMessage, Storage.prototype.setItem];
  const heard = new WeakSet();
  const asked = new Set();
  Worker.prototype.postMessage = function (message, ...rest) {
    if (!heard.has(this)) {
      heard.add(this);
      this.addEventListener('message', ({ data }) => asked.delete(data.id) && storage.waiting--);
    }
    if (storage.failing && /^\s*(INSERT|UPDATE|DELETE)/.test(message.data?.source)) {
      const data = { id: message.id, error: 'database or disk is full' };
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
    // Each answer leads to the next request within its own task, so 0 means that all is written.
    settled: () => page.waitForFunction(() => window.storage.waiting === 0),
  };
}
