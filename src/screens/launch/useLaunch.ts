import { useEffect, useState } from 'react';
import type { Services } from '../../modules/services';
import { NewerVersionError } from '../../modules/store/decodeEntries';
import { openStore } from '../../modules/store/openStore';
import type { AppStore } from '../../modules/store/store';

export type NotOpen = 'opening' | 'openElsewhere' | 'readFailed' | 'newerVersion';

type Launch = { status: NotOpen } | { status: 'open'; store: AppStore };

async function open(services: Services, report: (launch: Launch) => void): Promise<void> {
  try {
    await services.claimStorage?.(() => report({ status: 'openElsewhere' }));
    report({ status: 'open', store: await openStore(services) });
  } catch (error) {
    report({ status: error instanceof NewerVersionError ? 'newerVersion' : 'readFailed' });
  }
}

export function useLaunch(services: Services): { launch: Launch; retry: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });

  useEffect(() => void open(services, setLaunch), [services]);

  function retry(): void {
    setLaunch({ status: 'opening' });
    void open(services, setLaunch);
  }

  return { launch, retry };
}
