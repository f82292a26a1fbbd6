// @ts-check
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { getLocales } from 'react-native-localize';
import { name } from './app.json';
import { version } from './package.json';
import { App } from './src/App';
import { createNativeConnectivity } from './src/modules/device/live/nativeConnectivity';
import { nativeFiles } from './src/modules/device/live/nativeFiles';
import { nativeLocator } from './src/modules/device/live/nativeLocator';
import { createNativeStorage } from './src/modules/store/live/nativeStorage';
import { createMetarSource, METAR_URL } from './src/modules/weather/live/metarSource';
import { createOpenMeteoSource, OPEN_METEO_URL } from './src/modules/weather/live/openMeteoSource';

const now = () => new Date();

/** @type {import('./src/modules/services').Services} */
const services = {
  storage: createNativeStorage(createAsyncStorage('spillo')),
  weatherSources: {
    station: createMetarSource({ baseUrl: METAR_URL, now, userAgent: `${name}/${version}` }),
    model: createOpenMeteoSource({ baseUrl: OPEN_METEO_URL, now }),
  },
  locator: nativeLocator,
  connectivity: createNativeConnectivity(),
  files: nativeFiles,
  deviceLocales: () => getLocales().map((locale) => locale.languageTag),
  now,
  newId: nanoid,
};

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
