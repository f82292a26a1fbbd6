import fc from 'fast-check';
import { aFetchedAir, GARDA, HILLS, READ_AT } from '../../../test/support/airs';
import { anAir } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { airOfDensity, airSchema } from '../weather/airValue';
import { placeOf } from './trackForm';
import {
  afterAltitudeTyped,
  afterNaming,
  afterPicking,
  airSoFar,
  venueForm,
  venueFormSchema,
  withTrack,
} from './venueForm';
import { afterFetch, afterTyping, claimedFor, withPressureKind } from './weatherEdits';
import { isPressureInDoubt } from './weatherForm';

const locale = createLocale({ language: 'en', units: 'metric' });
const NOW = new Date('2026-07-01T09:00Z');
const typed = (text) => ({ text, exact: null });

// What the user can do, each as an edit of the form.
const onWeather = (edit) => (form) => ({
  ...form,
  weather: edit(form.weather, placeOf(form.track, locale)),
});
const types = (texts) => (start) =>
  Object.entries(texts).reduce((form, [field, text]) => {
    const weather = afterTyping({ ...form.weather, [field]: typed(text) }, field, NOW, locale);
    return field === 'altitudeM'
      ? afterAltitudeTyped({ ...form, weather }, locale)
      : { ...form, weather };
  }, start);
const typesWeather = (pressureHpa, altitudeM?) =>
  types({ tempC: '20', humidityPct: '50', pressureHpa, ...(altitudeM && { altitudeM }) });
const fetches = (air = aFetchedAir()) => onWeather((form, at) => afterFetch(form, air, at, locale));
const says = (kind) => onWeather((form) => withPressureKind(form, kind));
const picks = (track) => (form) => afterPicking(form, track, locale);
const corrects = (field, text) => (form) => withTrack(form, { [field]: typed(text) }, locale);
const names = (name) => (form) =>
  afterNaming({ ...form, track: { ...form.track, name } }, [HILLS, GARDA], locale);

const after = (draft, ...edits) =>
  edits.reduce((form, edit) => edit(form), venueForm(draft, locale));
const saved = (...steps) => venueFormSchema(locale).parse(after(...steps));
const isAsked = (...steps) => isPressureInDoubt(after(...steps).weather, locale);
function faults(...steps) {
  const { issues } = venueFormSchema(locale).safeParse(after(...steps)).error;
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
const ELSEWHERE = { 'weather.basis': expect.stringContaining('another place') };

describe('typed weather', () => {
  it('belongs to this moment and the chosen track', () => {
    expect(saved({}, picks(GARDA), typesWeather('990')).air).toEqual(
      anAir({
        pressureHpa: 990,
        readAt: NOW.toISOString(),
        place: { coordinates: GARDA.coordinates, altitudeM: 130 },
        trackId: 'garda',
      }),
    );
  });

  it('belongs to a track that has no coordinates too', () => {
    const { air } = saved({}, picks({ ...GARDA, coordinates: null }), typesWeather('990'));
    expect(air).toMatchObject({ trackId: 'garda', place: { altitudeM: 130 } });
  });

  it('is of this moment whichever figure is typed last', () => {
    const texts = { altitudeM: '0', pressureHpa: '990', humidityPct: '50', tempC: '20' };
    expect(saved({ air: aFetchedAir() }, types(texts)).air.readAt).toBe(NOW.toISOString());
  });

  it('gives a density before it has an altitude, but is not saved without one', () => {
    expect(airSoFar(after({}, typesWeather('1013')), locale).density).toBeCloseTo(1.199, 3);
    expect(airSoFar(after({}, typesWeather('1013'), says('seaLevel')), locale)).toBeNull();
    expect(faults({}, typesWeather('1013'))).toEqual({ 'weather.altitudeM': 'Required' });
  });

  test.each(['tempC', 'humidityPct', 'pressureHpa'])('needs its %s', (field) => {
    const steps = [{ air: anAir() }, types({ [field]: '' })];
    expect(airSoFar(after(...steps), locale)).toBeNull();
    expect(faults(...steps)).toEqual({ [`weather.${field}`]: 'Required' });
  });

  it('lets no text through as air that could not be stored', () => {
    const text = fc.oneof(
      fc.stringMatching(/^[-−\d.,: ]{0,5}$/),
      fc.constantFrom('15', '710', '1090'),
    );
    const draft = fc.constantFrom({}, { air: aFetchedAir() });
    fc.assert(
      fc.property(
        draft,
        text,
        text,
        fc.constantFrom('local', 'seaLevel'),
        (start, pressure, altitude, kind) => {
          const { data } = venueFormSchema(locale).safeParse(
            after(start, typesWeather(pressure, altitude), says(kind)),
          );
          expect(!data || airSchema.safeParse(data.air).success).toBe(true);
        },
      ),
    );
  });
});

describe('the pressure question', () => {
  it('comes when a track fills in the altitude, and holds the air back until it is answered', () => {
    const steps = [{}, typesWeather('1018', '0'), picks(HILLS)];
    expect(airSoFar(after(...steps), locale)).toBeNull();
    expect(airSoFar(after(...steps, says('seaLevel')), locale).conditions.pressureHpa).toBe(914.1);
    expect(airSoFar(after(...steps, says('local')), locale).conditions.pressureHpa).toBe(1018);
  });

  it('comes when saved air is taken up a mountain', () => {
    expect(isAsked({ air: anAir() }, picks(HILLS))).toBe(true);
    expect(isAsked({ air: anAir({ altitudeM: 850 }) }, picks(HILLS))).toBe(false);
  });

  it('is asked once, and the pressure converted once, however the altitude is corrected', () => {
    const at = (altitude) => saved({}, typesWeather('1025', altitude), says('seaLevel'));
    const steps = [at('130'), types({ altitudeM: '1' }), types({ altitudeM: '135' })];
    expect(isAsked(...steps)).toBe(false);
    expect(saved(...steps)).toEqual(at('135'));
    expect(after(...steps).weather.pressureHpa.text).toBe('1008.7');
  });

  it('keeps its answer while a digit is corrected', () => {
    expect(isAsked({}, typesWeather('1018', '900'), says('seaLevel'), typesWeather('1019'))).toBe(
      false,
    );
  });

  it('never comes for a fetched pressure', () => {
    const high = aFetchedAir({
      place: { coordinates: null, altitudeM: 0 },
      reported: { pressureHpa: 1040, atM: 0 },
    });
    expect(isAsked({}, fetches(high), picks(GARDA))).toBe(false);
  });

  it('refuses a conversion or a move that leaves the range', () => {
    expect(faults({}, typesWeather('1013.25', '4000'), says('seaLevel'))).toEqual({
      'weather.pressureHpa': expect.stringMatching(/616\.4.hPa, which is out of range/),
    });
    expect(faults({}, fetches(), types({ altitudeM: '4000' }))).toEqual({
      'weather.altitudeM': expect.stringContaining('out of range'),
    });
  });
});

describe('fetched weather', () => {
  it('is the same whether the track is picked and corrected before or after', () => {
    fc.assert(
      fc.property(fc.integer({ min: -100, max: 2500 }), (altitudeM) => {
        const track = [picks(GARDA), corrects('altitudeM', String(altitudeM))];
        const [first, ...others] = [0, 1, 2].map((turn) =>
          saved({}, ...track.slice(0, turn), fetches(), ...track.slice(turn)),
        );
        expect(first.air).toMatchObject({ source: 'station', place: { altitudeM } });
        expect(others).toEqual([first, first]);
      }),
      { numRuns: 20 },
    );
    expect(after({}, fetches(), picks(GARDA)).weather.pressureHpa.text).toBe('997.9');
  });

  test.each([{ tempC: '21' }, { humidityPct: '51' }, { pressureHpa: '945' }, { altitudeM: '130' }])(
    'becomes manual with the edit %j, and stays as old as it was',
    (edit) => {
      expect(saved({}, fetches(), types(edit)).air).toMatchObject({
        source: 'manual',
        fetchedAt: null,
        station: null,
        readAt: READ_AT,
      });
    },
  );

  it('stays the station’s when a figure is typed back as it was', () => {
    expect(saved({}, fetches(), types({ tempC: '20', altitudeM: '600' })).air).toEqual(
      aFetchedAir(),
    );
  });

  it('follows the altitude after its temperature is corrected', () => {
    expect(saved({}, fetches(), types({ tempC: '21' }), picks(GARDA)).air.conditions).toEqual({
      tempC: 21,
      humidityPct: 50,
      pressureHpa: 997.7,
    });
  });

  it('keeps a corrected altitude through a second fetch, and a track that has none', () => {
    const unsurveyed = picks({ ...GARDA, altitudeM: null });
    const altitudeAfter = (...edits) => saved({}, fetches(), ...edits).air.place.altitudeM;
    expect(altitudeAfter(types({ altitudeM: '130' }), fetches())).toBe(130);
    expect(altitudeAfter(types({ altitudeM: '130' }), unsurveyed)).toBe(130);
    expect(altitudeAfter(picks(GARDA), unsurveyed)).toBe(600);
  });

  it('is refused at another place until its pressure is typed', () => {
    const steps = [{}, fetches(), picks(HILLS), types({ tempC: '9' }), onWeather(claimedFor)];
    expect(faults(...steps)).toEqual(ELSEWHERE);
    expect(airSoFar(after(...steps), locale)).toBeNull();
    expect(saved(...steps, types({ pressureHpa: '910' })).air.trackId).toBe('hills');
  });
});

describe('a setup’s own air', () => {
  test.each([
    ['from a gauge', airOfDensity(1.262), GARDA],
    ['from far from its track', aFetchedAir(), HILLS],
    ['from far from a track that is not saved yet', aFetchedAir(), { ...HILLS, id: undefined }],
    ['with a doubtful pressure', anAir({ altitudeM: 900 }), HILLS],
    ['with no altitude', anAir({ altitudeM: null }), null],
  ])('%s comes back untouched and unquestioned', (_case, air, track) => {
    const draft = { air, track, lapTimeS: 47.312, maxSpeedKmh: 140 };
    expect([saved(draft), isAsked(draft)]).toEqual([draft, false]);
  });

  it('stays when the track is taken away, or its coordinates are corrected', () => {
    const draft = { air: aFetchedAir({ trackId: 'garda' }), track: { ...GARDA, altitudeM: 600 } };
    expect(saved(draft, picks(null))).toMatchObject({ air: draft.air, track: null });
    expect(saved(draft, corrects('lon', '-10.5')).air).toEqual(draft.air);
    expect(saved(draft, picks(HILLS), picks(draft.track), corrects('lon', '0')).air).toEqual(
      draft.air,
    );
    expect(faults({ track: GARDA }, fetches(draft.air), picks(null))).toEqual(ELSEWHERE);
  });

  it('goes to another place only on the user’s word', () => {
    const steps = [{ air: aFetchedAir(), track: GARDA }, picks(HILLS)];
    expect(faults(...steps)).toEqual(ELSEWHERE);
    expect(faults({ air: aFetchedAir() }, picks({ ...HILLS, id: undefined }))).toEqual(ELSEWHERE);
    expect(saved(...steps, onWeather(claimedFor)).air).toMatchObject({
      source: 'manual',
      trackId: 'hills',
      place: { coordinates: HILLS.coordinates, altitudeM: 900 },
      conditions: { pressureHpa: 912.4 },
    });
  });

  it('from a gauge gives way only to whole weather', () => {
    expect(Object.keys(faults({ air: airOfDensity(1.2) }, types({ tempC: '9' })))).toHaveLength(3);
  });
});

describe('the track', () => {
  const air = anAir({ pressureHpa: 900 });

  it('needs no length, and is not kept without a name', () => {
    expect(saved({ air }, names('Ala')).track).toMatchObject({ name: 'Ala', lengthM: null });
    expect(saved({ air }, corrects('lat', '39.2'), corrects('lon', '9')).track).toBeNull();
    expect(faults({ air }, corrects('lengthM', '900'))).toEqual({
      'track.name': 'A track needs a name',
    });
  });

  it('is the known one when its name is typed, with what was typed as corrections', () => {
    const { track, air: moved } = saved(
      {},
      fetches(),
      corrects('lengthM', '1210'),
      names('south garda '),
    );
    expect([track, moved.place.altitudeM]).toEqual([{ ...GARDA, lengthM: 1210 }, 130]);
  });

  it('takes nothing from another track when it is renamed to a known one', () => {
    expect(saved({ air, track: HILLS }, names('South Garda')).track).toEqual(GARDA);
  });

  it('is corrected with the weather’s altitude, but never given one by it', () => {
    const altitudeOf = (track, ...texts) =>
      placeOf(
        after({ air, track }, ...texts.map((altitudeM) => types({ altitudeM }))).track,
        locale,
      ).altitudeM;
    expect(altitudeOf(GARDA, '', '135')).toBe(135);
    expect(altitudeOf({ ...GARDA, altitudeM: null }, '0')).toBeNull();
  });

  it('leaves the setup’s lap time alone when another is picked', () => {
    expect(saved({ air, lapTimeS: 47 }, picks({ ...GARDA, lapTimeS: 51 })).lapTimeS).toBe(47);
  });
});
