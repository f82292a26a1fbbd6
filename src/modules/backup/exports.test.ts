import Papa from 'papaparse';
import { aDraft, aNote, aTrack, aWeather, clockAndIds } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { recordsOf } from '../logbook/logbook';
import { saveNote, saveSetup } from '../logbook/thunks';
import { createStore } from '../store/store';
import { runsCsv, setupsCsv } from './csvFiles';
import { setupText } from './setupText';

const TEXT = '-2 on the main; "più grasso",\nthen =SUM(A1)';

const store = createStore(clockAndIds('2026-06-05T12:00:00Z'));
const setup = store.dispatch(
  saveSetup(
    aDraft({
      name: '=1+1',
      weather: aWeather({ tempC: -3.5 }),
      track: aTrack({ name: 'Alcañiz' }),
    }),
  ),
);
store.dispatch(saveNote(aNote(setup, { text: TEXT, rating: 4, bestLapS: 47.312 })));
const { logbook } = store.getState();

describe.each([
  ['en', ',', '.'],
  ['it', ';', ','],
  ['es', ';', ','],
  ['fr', ';', ','],
])('CSV in %s', (language, delimiter, mark) => {
  const locale = createLocale({ language, units: 'metric' });
  const { t } = locale;

  function onlyRow({ text }) {
    const { data, errors, meta } = Papa.parse(text, { delimiter, header: true });
    expect([text[0], errors, meta.renamedHeaders, data.length]).toEqual(['\ufeff', [], null, 1]);
    return data[0];
  }

  it('keeps a formula as text and frost as a number', () => {
    expect(onlyRow(setupsCsv(logbook, new Date(), locale))).toMatchObject({
      [t('engine.name')]: "'=1+1",
      [t('track.name')]: 'Alcañiz',
      [t('factors.mainJet')]: '180',
      [`${t('weather.fields.tempC')} (°C)`]: `-3${mark}5`,
      [`${t('weather.fields.pressureHpa')} (hPa)`]: '1013',
    });
  });

  it('keeps a note whole', () => {
    expect(onlyRow(runsCsv(logbook, new Date(), locale))).toMatchObject({
      [t('note.text')]: `'${TEXT}`,
      [t('note.rating')]: '4',
      [`${t('note.figures.bestLapS')} (s)`]: `47${mark}312`,
    });
  });
});

it('writes a card that an engine builder can read', () => {
  const card = setupText(
    recordsOf(logbook, setup),
    createLocale({ language: 'en', units: 'imperial' }),
  );
  expect(card.replace(/\u00a0/g, ' ')).toBe(`=1+1
TM KZ10C · Alcañiz · Jun 5, 2026

Dell’Orto VHSH 30
Main jet: 180
Needle: K98
Needle clip: groove 3 from the top
Atomiser: DP268
Idle jet: 60
Idle diffuser: B48
Air screw: 1.5 turns
Slide: 50

Fuel density: 0.74 kg/L
Oil mix: 4 %
Air density: 1.308 kg/m³
25.7 °F · 50 % · 29.91 inHg · 0 ft`);
});
