import { addSetup, anAir, aTrack } from '../../../test/support/builders';
import { at, pitDay, withMain } from '../../../test/support/pitDay';
import { selectFuelOf, selectReference } from '../logbook/selectors';
import { saveTrack } from '../logbook/trackEdits';
import { selectAnswer } from './advice';
import { makeReference, selectOfferAfter, wishAfter } from './afterRun';
import { confirmFitted, noteAdvised, selectCertainFitting, selectFitment } from './fitted';
import { selectPartsOptions } from './runParts';
import { chooseVenue, selectAirNow, selectSurfaceNow, selectTrackNow } from './venue';

let day;
beforeEach(() => void (day = pitDay()));

const certainMain = (setup = day.race) =>
  selectCertainFitting(day.getState(), setup.engineId, day.now())?.carb.mainJet;
const options = () =>
  selectPartsOptions(day.getState(), day.race.engineId, day.now().toISOString());

function fit(time, mainJet, setup = day.race) {
  day.goTo(at(time));
  day.dispatch(confirmFitted(setup.engineId, withMain(mainJet)));
}

describe('parts', () => {
  it('offers each of the last fitted, the last advised and the reference once', () => {
    fit('09:00', 178);
    day.dispatch(noteAdvised(day.race.engineId, withMain(182)));
    expect(options().map(({ from, carb }) => [from, carb.mainJet])).toEqual([
      ['fitted', 178],
      ['advised', 182],
      ['reference', 180],
    ]);
    expect(day.open().save()).toBeUndefined();

    day.dispatch(noteAdvised(day.race.engineId, withMain(180)));
    expect(options().map(({ from }) => from)).toEqual(['fitted', 'advised']);
  });

  it('times a run on the earlier of two fittings before the later, even with its parts corrected', () => {
    fit('09:00', 178);
    fit('10:00', 182);
    day.goTo(at('10:05'));
    const editor = day.open();
    expect(editor.facts().carb).toBeNull();

    const run = editor
      .correct({ ranAt: at('10:02') }, { option: options()[0] }, { carb: withMain(175) })
      .save();
    expect(run.ranAt > at('09:00') && run.ranAt < at('10:00')).toBe(true);
    expect([run.carb.mainJet, certainMain(), day.open().facts().carb.mainJet]).toEqual([
      175, 182, 182,
    ]);
  });

  it('asks again when the time is moved to before the fitting, or past the parts that were chosen', () => {
    fit('09:00', 178);
    expect(
      day
        .open()
        .correct({ ranAt: at('08:30') })
        .facts().carb,
    ).toBeNull();
    fit('10:00', 182);
    day.goTo(at('10:30'));
    expect(
      day
        .open()
        .correct({ option: options()[0] }, { ranAt: at('10:20') })
        .facts().carb,
    ).toBeNull();
  });

  it('never carries one engine’s parts over to another', () => {
    fit('09:00', 168, day.spare);
    const editor = day.open().correct({ option: options()[0] }, { engineId: day.spare.engineId });
    expect(editor.save()).toMatchObject({ carb: { mainJet: 168 }, setupId: day.spare.id });
  });

  it('joins the engine’s own setup with the same parts, else its reference', () => {
    const richer = day.dispatch(addSetup({ name: 'Richer', carb: { mainJet: 185 } }));
    expect(day.log(at('09:00'), { carb: withMain(185) }).setupId).toBe(richer.id);
    expect(day.log(at('10:00'), { carb: day.spare.carb }).setupId).toBe(day.race.id);
  });

  it('saves an untouched note on its setup, and confirms nothing', () => {
    const note = day.open({ setupId: day.spare.id }).save();
    expect(note).toMatchObject({ setupId: day.spare.id, carb: day.spare.carb, air: null });
    expect([certainMain(day.spare), day.getState().venue]).toEqual([undefined, null]);
  });
});

describe('correcting a saved run', () => {
  it('leaves what is fitted certain for a remark, or a few minutes', () => {
    fit('09:00', 180);
    const { id } = day.log(at('09:30'));
    day
      .open({ runId: id })
      .correct({ ranAt: at('09:20') })
      .save({ text: 'Crisp' });
    expect(certainMain()).toBe(180);
  });

  it('takes corrected parts as the last fitted, in doubt', () => {
    fit('09:00', 180);
    day
      .open({ runId: day.log(at('09:30')).id })
      .correct({ carb: withMain(172) })
      .save();
    expect(certainMain()).toBeUndefined();
    expect(selectFitment(day.getState(), day.race.engineId).fitted.carb.mainJet).toBe(172);
  });

  it('puts both engines in doubt when it was the other’s run', () => {
    fit('09:00', 168, day.spare);
    day
      .open({ runId: day.log(at('09:30')).id })
      .correct({ engineId: day.spare.engineId })
      .save();
    expect([certainMain(), certainMain(day.spare)]).toEqual([undefined, undefined]);
  });

  it('brings a doubt back when the run that settled it was in fact earlier', () => {
    fit('09:00', 180);
    day.goTo(at('10:00'));
    day.dispatch(noteAdvised(day.race.engineId, withMain(175)));
    day
      .open({ runId: day.log(at('10:30')).id })
      .correct({ ranAt: at('09:30') })
      .save();
    expect(certainMain()).toBeUndefined();
  });
});

describe('the venue', () => {
  const venue = () => [
    selectTrackNow(day.getState(), day.now())?.name,
    selectSurfaceNow(day.getState(), day.now()),
  ];

  it('lasts through a weekend of logging, with the surface, air and fuel of the last run', () => {
    day.dispatch(chooseVenue({ trackId: day.race.trackId }));
    const fuel = { fuelDensity: 0.72, oilMixPct: 5 };
    day.log(at('18:00'), { surface: 'wet', air: anAir({ tempC: 12 }), fuel });
    expect(selectAirNow(day.getState(), day.now()).conditions.tempC).toBe(12);
    day.goTo(at('10:00', 6));
    expect(venue()).toEqual(['South Garda', 'wet']);
    expect(selectFuelOf(day.getState(), day.race.engineId)).toEqual(fuel);
  });

  it('gives a run that is logged days late the track and surface of its own day', () => {
    day.log(at('09:00', 1), { trackId: day.race.trackId, surface: 'wet' });
    day.goTo(at('09:00', 20));
    const { id: trackId } = day.dispatch(saveTrack(aTrack({ name: 'Sarno' })));
    day.dispatch(chooseVenue({ trackId }));
    expect(day.log(at('09:00', 20), { ranAt: at('15:00', 1) })).toMatchObject({
      trackId: day.race.trackId,
      surface: 'wet',
    });
  });

  it('is left alone by a run from another day', () => {
    day.dispatch(chooseVenue({ trackId: day.race.trackId }));
    const { id: trackId } = day.dispatch(saveTrack(aTrack({ name: 'Sarno' })));
    day.log(at('09:00'), { ranAt: at('15:00', 1), trackId, surface: 'wet', air: anAir() });
    expect([...venue(), day.getState().airNow]).toEqual(['South Garda', 'dry', null]);
  });
});

it('refuses a time that is still to come', () => {
  expect(day.log(at('09:00'), { ranAt: at('11:00') })).toBeUndefined();
});

it('numbers the sessions of a weekend', () => {
  const { engineId } = day.spare;
  const sessions = [
    day.log(at('09:00')),
    day.log(at('09:05'), { engineId }),
    day.log(at('10:00')),
    day.log(at('11:00'), { kind: 'qualifying' }),
    day.log(at('13:00')),
    day.log(at('15:00'), { engineId }),
    day.log(at('09:00', 6), { kind: 'warmUp' }),
    day.log(at('10:00', 6)),
    day.log(at('14:00', 6), { kind: 'final' }),
    day.log(at('16:00', 6), { kind: 'final' }),
    day.log(at('09:00', 13)),
  ].map(({ session }) => `${session.kind} ${session.number ?? ''}`.trim());
  expect(sessions.join(', ')).toBe(
    'practice 1, practice 1, practice 2, qualifying, heat 1, heat 2, warmUp, heat 3, final, final 2, practice 1',
  );
});

describe('afterwards', () => {
  const K22 = { ...withMain(180), needle: 'K22' };
  const offerAfter = (corrections, notes) => {
    const run = day.log(at('09:00'), { air: anAir(), ...corrections }, notes);
    return selectOfferAfter(day.getState(), run);
  };

  it('wishes richer for any lean sign, whatever the top end felt like', () => {
    const feel = { idle: 'lean', needle: 'rich', main: 'rich' };
    expect(wishAfter(day.log(at('09:00'), {}, { feel }))).toEqual({
      idle: 4,
      needle: -2,
      main: -2,
    });
    expect(wishAfter(day.log(at('10:00'), {}, { feel, detonation: 'light' })).main).toBe(4);
  });

  test.each([
    ['lean', { carb: K22 }, { piston: 'good', plug: 'lean' }],
    ['rich', {}, { plug: 'rich' }],
    ['good', { carb: K22 }, { piston: 'good' }],
    [null, { carb: withMain(185) }, { piston: 'good' }],
    [null, { carb: K22, surface: 'wet' }, { piston: 'good' }],
    [null, { carb: K22, air: undefined }, { piston: 'good' }],
    [null, { carb: K22 }, { rating: 5 }],
  ])('offers %s in case %#', (offer, corrections, notes) => {
    expect(offerAfter(corrections, notes)).toBe(offer);
  });

  it('does not offer the idle jet that Adapt itself gave as a new reference', () => {
    const air = anAir({ pressureHpa: 860 });
    const { carb } = selectAnswer(day.getState(), day.race.engineId, air.density);
    expect(carb.idleJet).not.toBe(60);
    expect(offerAfter({ air, carb }, { piston: 'good' })).toBeNull();
  });

  it('makes a reference of the run’s own parts and air', () => {
    const run = day.log(at('09:00'), { carb: K22, air: anAir({ tempC: 31 }) }, { piston: 'good' });
    day.dispatch(makeReference(run.id, 'Baseline'));
    expect(selectReference(day.getState())).toMatchObject({
      name: 'Baseline (2)',
      carb: K22,
      air: run.air,
    });
    expect(selectOfferAfter(day.getState(), run)).toBeNull();
  });
});
