import { useEffect, useState } from 'react';
import type { Circuit } from '../../modules/circuits/circuit';
import { loadCircuits } from '../../modules/circuits/loadCircuits';

/** The bundled circuits, which are none until they have loaded. */
export function useCircuits(): { circuits: readonly Circuit[]; hasFailed: boolean } {
  const [circuits, setCircuits] = useState<readonly Circuit[]>([]);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    loadCircuits().then(setCircuits, () => setFailed(true));
  }, []);
  return { circuits, hasFailed };
}
