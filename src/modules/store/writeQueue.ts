import type { KeyValueStorage } from './keyValueStorage';

export interface WriteQueue {
  put(key: string, text: string): void;
  /** Resolves once all that is waiting has been written, or a write has failed. */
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
  let writing: Promise<void> | undefined;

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

  async function writeAll(): Promise<void> {
    try {
      while (waiting.size > 0) await writeBatch();
      onSaved();
    } catch (error) {
      onFailed(error);
    } finally {
      writing = undefined;
    }
  }

  return {
    put(key, text) {
      waiting.set(key, text);
    },
    async flush() {
      if (waiting.size > 0) writing ??= writeAll();
      await writing;
    },
  };
}
