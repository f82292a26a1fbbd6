import { createRoot } from 'react-dom/client';
import { browserServices } from '../web/browserServices';
import { mount } from '../web/mount';
import { sampleSeason, storedEntries } from './sampleSeason';
import { createStandIns, type Switches } from './standIns/standIns';
import { Toolbar } from './Toolbar';

const SWITCHES_KEY = 'spillo-dev-switches';

const device = browserServices('spillo-dev');
const standIns = createStandIns(
  device.now,
  JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}') as Partial<Switches>,
);
standIns.subscribe(() => localStorage.setItem(SWITCHES_KEY, JSON.stringify(standIns.switches())));

async function replaceStore(entries: Record<string, string>): Promise<void> {
  await device.storage.removeMany((await device.storage.readAll(String)).map(([key]) => key));
  await device.storage.setMany(entries);
  location.assign('/dev/');
}

const toolbar = document.getElementById('toolbar');
if (toolbar) {
  createRoot(toolbar).render(
    <Toolbar
      standIns={standIns}
      now={device.now}
      onLoadSeason={() => void replaceStore(storedEntries(sampleSeason({ until: device.now() })))}
      onEmpty={() => void replaceStore({})}
    />,
  );
}

mount({ ...device, ...standIns.services, storage: standIns.withFaults(device.storage) }, '/dev/');
