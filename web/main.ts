import { browserConnectivity } from '../src/modules/device/live/browserConnectivity';
import { browserLocator } from '../src/modules/device/live/browserLocator';
import { createMetarSource } from '../src/modules/weather/live/metarSource';
import { createOpenMeteoSource, OPEN_METEO_URL } from '../src/modules/weather/live/openMeteoSource';
import { browserServices } from './browserServices';
import { mount } from './mount';

const device = browserServices('spillo');
const { now } = device;

// The station service sends no CORS headers, so a browser reaches it only through a proxy.
const metarProxy = document.querySelector<HTMLMetaElement>('meta[name="metar-proxy"]')?.content;

mount(
  {
    ...device,
    weatherSources: {
      station: metarProxy ? createMetarSource({ baseUrl: metarProxy, now }) : undefined,
      model: createOpenMeteoSource({ baseUrl: OPEN_METEO_URL, now }),
    },
    locator: browserLocator,
    connectivity: browserConnectivity,
  },
  import.meta.env.BASE_URL,
);
