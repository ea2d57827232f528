// Another tab can read the old value for a moment after a write, so the lock outlives the write.
const SETTLE_MS = 50;

export const exclusively = <T>(task: () => Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    navigator.locks
      .request('storage', async () => {
        await task().then(resolve, reject);
        await new Promise((settled) => setTimeout(settled, SETTLE_MS));
      })
      .catch(reject);
    void navigator.storage.persist();
  });

export const onOutsideChange = (listener: () => void) =>
  window.addEventListener('storage', listener);
