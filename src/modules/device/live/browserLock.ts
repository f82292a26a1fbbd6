/**
 * Lets one tab at a time have a store. The tab keeps its Web Lock until it closes, and the next
 * in line then takes over.
 */
export function createBrowserLock(name: string): (onWait: () => void) => Promise<void> {
  let claim: Promise<void> | undefined;

  return (onWait) =>
    (claim ??= new Promise((resolve, reject) => {
      const hold = (): Promise<never> => new Promise(() => resolve());
      navigator.locks
        .request(name, { ifAvailable: true }, (lock) => (lock ? hold() : onWait()))
        .then(() => navigator.locks.request(name, hold))
        .catch(reject);
    }));
}
