import type { KeyValueStorage } from './keyValueStorage';

export interface WriteQueue {
  put(key: string, text: string): void;
  /** Writes all that is waiting, unless a write is under way: that one carries on with it. */
  flush(): Promise<void>;
}

interface Outcomes {
  onSaved: () => void;
  onFailed: (error: unknown) => void;
}

/** Keeps one atomic batch in flight. What fails to be written waits for the next flush. */
export function createWriteQueue(
  storage: KeyValueStorage,
  { onSaved, onFailed }: Outcomes,
): WriteQueue {
  let waiting = new Map<string, string>();
  let isWriting = false;

  async function writeBatch(): Promise<void> {
    const batch = waiting;
    waiting = new Map();
    try {
      await storage.setMany(Object.fromEntries(batch));
    } catch (error) {
      waiting = new Map([...batch, ...waiting]);
      throw error;
    }
  }

  return {
    put(key, text) {
      waiting.set(key, text);
    },
    async flush() {
      if (isWriting || waiting.size === 0) return;
      isWriting = true;
      try {
        while (waiting.size > 0) await writeBatch();
        onSaved();
      } catch (error) {
        onFailed(error);
      } finally {
        isWriting = false;
      }
    },
  };
}
