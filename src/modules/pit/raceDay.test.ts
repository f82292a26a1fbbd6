import { isEqual } from 'es-toolkit';
import fc from 'fast-check';
import { pitDay, withMain } from '../../../test/support/pitDay';
import { optionsFor } from '../jetting/options';
import { switchEngine } from '../logbook/engineEdits';
import { selectRuns } from '../logbook/runSelectors';
import { selectDraftOf, selectReference } from '../logbook/selectors';
import { saveSetup } from '../logbook/setupEdits';
import { selectAnswer } from './advice';
import { confirmFitted, noteAdvised, selectCertainFitting } from './fitted';
import { removeRun } from './runCorrections';
import { selectPartsOptions } from './runParts';

const jet = fc.constantFrom(175, 178, 180, 182);
const pickOne = fc.nat(20);
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const STEP = fc.oneof(
  {
    weight: 3,
    arbitrary: step('adapt', {
      density: fc.constantFrom(1.16, 1.195, 1.2, 1.24),
      pickOne,
      confirms: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: step('log', {
      answer: fc.constantFrom('none', 'option', 'option', 'other'),
      pickOne,
      jet,
      minutesAgo: fc.constantFrom(0, 0, 0, 30, 1500),
    }),
  },
  step('fit', { jet }),
  step('saveSetup', { jet }),
  step('note', { pickOne }),
  step('correct', { pickOne, jet }),
  step('delete', { pickOne }),
  step('switch'),
  step('wait', { hours: fc.constantFrom(2, 9, 24) }),
);

/** What the user has vouched for, kept from their actions alone and never read from the store. */
function mechanic() {
  const words = {};
  const sights = {};
  return {
    confirmed(engineId, carb, time, runId = null) {
      const last = words[engineId];
      if (!last || time >= last.time) words[engineId] = { carb, time, runId, isWithdrawn: false };
    },
    saw: (engineId, carb, time) => (sights[engineId] ??= []).push({ carb, time }),
    withdrew(runId) {
      for (const word of Object.values(words)) word.isWithdrawn ||= word.runId === runId;
    },
    /** The parts that Spillo may take for granted, or `null`. */
    vouchesFor(engineId, now) {
      const word = words[engineId];
      if (!word || word.isWithdrawn || word.time.toDateString() !== now.toDateString()) return null;
      const hasSeenOthers = (sights[engineId] ?? []).some(
        ({ carb, time }) => time > word.time && !isEqual(carb, word.carb),
      );
      return hasSeenOthers ? null : word.carb;
    },
  };
}

function play(steps, seen) {
  const { dispatch, getState, now, goTo, open, race, spare } = pitDay();
  const user = mechanic();
  const pass = (minutes) => goTo(new Date(now().getTime() + minutes * 60_000).toISOString());
  const oneOf = (items, index) => items[index % items.length];

  function fit(engineId, carb) {
    dispatch(confirmFitted(engineId, carb));
    user.confirmed(engineId, carb, now());
  }

  function see(engineId, carb) {
    dispatch(noteAdvised(engineId, carb));
    user.saw(engineId, carb, now());
  }

  const actions = {
    adapt(engineId, { density, pickOne: index, confirms }) {
      const certain = selectCertainFitting(getState(), engineId, now());
      const options = optionsFor(
        selectAnswer(getState(), engineId, density),
        certain?.carb ?? null,
      );
      for (const { build } of options.filter(({ kind }) => kind === 'leave')) {
        expect(build.carb).toEqual(user.vouchesFor(engineId, now()));
        seen.leave++;
      }
      (confirms ? fit : see)(engineId, oneOf(options, index).build.carb);
    },
    log(engineId, { answer, pickOne: index, jet: mainJet, minutesAgo }) {
      const editor = open();
      if (minutesAgo > 0)
        editor.correct({ ranAt: new Date(now().getTime() - minutesAgo * 60_000).toISOString() });
      const { ranAt, carb: prefilled } = editor.facts();
      const option = oneOf(selectPartsOptions(getState(), engineId, ranAt), index);
      let said = null;
      if (answer === 'other') editor.correct({ carb: (said = withMain(mainJet)) });
      if (answer === 'option' && !prefilled) said = editor.correct({ option }) && option.carb;

      const run = editor.save();
      seen[run && !said ? 'prefilled' : 'asked']++;
      if (said) expect(run).toBeDefined();
      if (!run) return;
      expect(run.carb).toEqual(said ?? user.vouchesFor(engineId, new Date(run.ranAt)));
      // Naming parts that have since come out says nothing of what is in now.
      if (!editor.corrections.option?.until)
        user.confirmed(engineId, run.carb, new Date(run.ranAt), run.id);
    },
    fit: (engineId, { jet: mainJet }) => fit(engineId, withMain(mainJet)),
    saveSetup(engineId, { jet: mainJet }) {
      const draft = selectDraftOf(getState(), selectReference(getState()));
      dispatch(saveSetup({ ...draft, carb: withMain(mainJet) }));
      see(engineId, withMain(mainJet));
    },
    note: (_engineId, { pickOne: index }) =>
      open({ setupId: oneOf(Object.keys(getState().logbook.setups), index) }).save(),
    correct(_engineId, { pickOne: index, jet: mainJet }) {
      const run = oneOf(selectRuns(getState()), index);
      if (!run || run.carb.mainJet === mainJet) return;
      open({ runId: run.id })
        .correct({ carb: withMain(mainJet) })
        .save();
      user.withdrew(run.id);
    },
    delete(_engineId, { pickOne: index }) {
      const run = oneOf(selectRuns(getState()), index);
      if (!run) return;
      dispatch(removeRun(run.id));
      user.withdrew(run.id);
    },
    switch: (engineId) =>
      dispatch(switchEngine(engineId === race.engineId ? spare.engineId : race.engineId)),
    wait: (_engineId, { hours }) => pass(60 * hours),
  };

  for (const each of steps) {
    pass(11);
    actions[each.kind](getState().logbook.currentEngineId, each);
    for (const { engineId } of [race, spare]) {
      const certain = selectCertainFitting(getState(), engineId, now());
      if (certain) expect(certain.carb).toEqual(user.vouchesFor(engineId, now()));
    }
  }
}

it('never says to leave the carburettor, and never logs parts, on anything but the user’s word', () => {
  const seen = { leave: 0, prefilled: 0, asked: 0 };
  fc.assert(
    fc.property(fc.array(STEP, { maxLength: 30, size: 'max' }), (steps) => play(steps, seen)),
    { numRuns: 300 },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(20);
});
