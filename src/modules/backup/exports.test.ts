import Papa from 'papaparse';
import { addRunOn, addSetup, anAir, aTrack, clockAndIds } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { createStore } from '../store/store';
import { runsCsv, setupsCsv } from './csvFiles';
import { setupText } from './setupText';

const TEXT = '-2 on the main; "più grasso",\nthen =SUM(A1)';

const store = createStore(clockAndIds('2026-06-05T12:00:00Z'));
const setup = store.dispatch(
  addSetup({
    name: '=1+1',
    engine: { brand: 'TM', model: 'KZ10C', name: 'Spare' },
    air: anAir({ tempC: -3.5 }),
    track: aTrack({ name: 'Alcañiz' }),
    lapTimeS: 61.2,
  }),
);
store.dispatch(
  addRunOn(setup.id, {
    text: TEXT,
    rating: 4,
    bestLapS: 47.312,
    lapCount: 12,
    minutes: 9.5,
    detonation: 'light',
    ranAt: new Date(2026, 5, 6, 10, 30).toISOString(),
    session: { kind: 'heat', number: 2, label: '' },
  }),
);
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
      [t('columns.setup')]: "'=1+1",
      [t('track.name')]: 'Alcañiz',
      [`${t('track.fields.lapTimeS')} (s)`]: `61${mark}2`,
      [t('common.reference')]: t('common.yes'),
      [t('factors.mainJet')]: '180',
      [`${t('weather.fields.tempC')} (°C)`]: `-3${mark}5`,
      [`${t('weather.fields.pressureHpa')} (hPa)`]: '1013',
    });
  });

  it('keeps a note whole', () => {
    expect(onlyRow(runsCsv(logbook, new Date(), locale))).toMatchObject({
      [t('note.text')]: `'${TEXT}`,
      [t('note.rating')]: '4',
      [t('columns.date')]: '2026-06-06 10:30',
      [t('columns.engine')]: 'Spare',
      [t('note.session')]: `${t('note.sessions.heat')} 2`,
      [t('note.detonation')]: t('note.detonations.light'),
      [t('note.figures.lapCount')]: '12',
      [t('note.figures.minutes')]: `9${mark}5`,
      [`${t('note.figures.bestLapS')} (s)`]: `47${mark}312`,
    });
  });
});

it('writes a card that an engine builder can read', () => {
  const card = setupText({ logbook }, setup, createLocale({ language: 'en', units: 'imperial' }));
  expect(card.replace(/\u00a0/g, ' ')).toBe(`=1+1
Spare · TM KZ10C · Alcañiz · Jun 5, 2026

Dell’Orto VHSH 30
Main jet: 180
Needle: K98
Needle clip: groove 3 from the top
Atomiser: DP268
Idle jet: 60
Idle diffuser: B48
Air screw: 1½ turns
Slide: 50

Fuel density: 0.74 kg/L
Oil mix: 4 %
Air: 25.7 °F · 50 % · 29.91 inHg · RAD 106.7 % · 0 ft`);
});
