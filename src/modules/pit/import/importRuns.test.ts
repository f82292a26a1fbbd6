import fc from 'fast-check';
import { madeUpSession } from '../../../../dev/loggerFiles/madeUpSession';
import { WRITERS } from '../../../../dev/loggerFiles/writers';
import { at, pitDay, withMain } from '../../../../test/support/pitDay';
import { selectRuns } from '../../logbook/runSelectors';
import { readSession } from '../../logger/readSession';
import { confirmFitted, selectCertainFitting } from '../fitted';
import { answered, selectPlacements } from './importPlan';
import { importSessions } from './importRuns';
import { figuresOf, figuresToTake } from './loggedSession';
import { readPickedFile } from './readPickedFile';

let day;
beforeEach(() => void (day = pitDay()));

/** Ten laps, which take about eight minutes. */
async function anImport(time, seed, { format = 'alfanoArchive', ...answers } = {}) {
  const file = WRITERS[format](madeUpSession({ seed, startedAt: `2026-06-05T${time}` }));
  return {
    name: file.name,
    session: await readSession(file),
    engineId: day.race.engineId,
    ...answers,
  };
}

const runs = () => selectRuns(day.getState());

function placed(imports) {
  day.goTo(at('21:00'));
  return selectPlacements(day.getState(), imports, day.now()).map((each) =>
    each.kind === 'joins' ? each.run.id : each.kind,
  );
}

function save(imports) {
  day.goTo(at('21:00'));
  day.dispatch(importSessions(imports));
}

it('joins a run within 30 minutes of the session’s end, not of its start', async () => {
  const { id } = day.log(at('10:35'));
  expect(placed([await anImport('10:00', 1)])).toEqual([id]);
  expect(placed([await anImport('11:00', 1)])).toEqual(['new']);
});

it('gives a run to the nearer of two sessions, unless the user chooses the other', async () => {
  const { id } = day.log(at('10:30'));
  const imports = [await anImport('10:00', 1), await anImport('10:20', 2)];
  expect(placed(imports)).toEqual(['new', id]);
  expect(placed(answered(answered(imports, 1, { runId: id }), 0, { runId: id }))).toEqual([
    id,
    'new',
  ]);
});

it('asks which run it is between two engines, and between two karts that were out together', async () => {
  const race = day.log(at('10:15'));
  const imports = [await anImport('10:00', 1), await anImport('10:01', 2)];
  expect(placed(imports)).toEqual(['needsRun', 'needsRun']);

  const spare = day.log(at('10:20'), { engineId: day.spare.engineId });
  expect(placed(imports.slice(0, 1))).toEqual(['needsRun']);
  expect(placed(answered(imports, 0, { runId: spare.id }))).toEqual([spare.id, race.id]);
});

it('fills the blanks, and replaces only the typed figures that were ticked', async () => {
  const { id } = day.log(at('10:15'), {}, { bestLapS: 44.44, peakExhaustC: 444 });
  const entry = await anImport('10:00', 1, { replaced: { [id]: ['peakExhaustC'] } });
  save([entry]);
  expect(runs()).toMatchObject([{ ...figuresOf(entry.session), bestLapS: 44.44, lapCount: 10 }]);
});

it('lets the right file overwrite what a wrong one filled in', async () => {
  const [wrong, right] = [
    (await anImport('10:00', 1)).session,
    (await anImport('10:00', 2)).session,
  ];
  const held = { ...figuresOf(wrong), logged: wrong };
  expect(figuresToTake(held, right, []).bestLapS).toBe(figuresOf(right).bestLapS);
});

it('makes a new run only on parts that the user confirmed, and then doubts others that are fitted', async () => {
  const { engineId } = day.race;
  day.dispatch(confirmFitted(engineId, withMain(180)));
  const imports = [await anImport('10:00', 1)];
  save(imports);
  save(
    answered(answered(imports, 0, { carb: withMain(175) }), 0, { engineId: day.spare.engineId }),
  );
  expect(runs()).toEqual([]);

  save(answered(imports, 0, { carb: withMain(175) }));
  expect(runs()).toMatchObject([
    { engineId, setupId: day.race.id, carb: { mainJet: 175 }, air: null },
  ]);
  expect(runs()[0].minutes).toBeCloseTo(imports[0].session.durationS / 60, 1);
  expect(selectCertainFitting(day.getState(), engineId, day.now())).toBeNull();
});

it('adds nothing for a session that comes again in any format, at once or later', async () => {
  const imports = await Promise.all(
    Object.keys(WRITERS).map((format) => anImport('10:00', 1, { format, carb: withMain(180) })),
  );
  save(imports);
  const { logbook } = day.getState();
  expect(runs()).toHaveLength(1);
  for (const each of imports) save([each]);
  expect(day.getState().logbook).toEqual(logbook);
});

it('asks for a start that is open to doubt, or still to come', async () => {
  const entry = await anImport('10:00', 1, { format: 'raceStudio2' });
  expect(placed([entry])).toEqual(['needsStart']);
  expect(placed([{ ...entry, day: '2026-06-05' }])).toEqual(['new']);
  expect(placed([await anImport('23:00', 1)])).toEqual(['needsStart']);
});

it('loses no session and no typed figure, however the times fall', async () => {
  const sessions = await Promise.all(
    [1, 2, 3, 4].map((seed) => anImport('10:00', seed, { carb: withMain(180) })),
  );
  const time = fc
    .tuple(fc.constantFrom(10, 11), fc.integer({ min: 10, max: 59 }))
    .map((parts) => parts.join(':'));
  fc.assert(
    fc.property(
      fc.array(time, { maxLength: 3 }),
      fc.array(time, { maxLength: 4 }),
      (logged, started) => {
        day = pitDay();
        const typed = logged.map((each) => day.log(at(each), {}, { bestLapS: 44.44 }));
        const imports = started.map((each, index) => ({ ...sessions[index], time: each }));
        const unanswered = placed(imports).filter((each) => each === 'needsRun');
        save(imports);
        expect(runs().filter((run) => run.logged)).toHaveLength(imports.length - unanswered.length);
        expect(runs().filter((run) => run.bestLapS === 44.44)).toHaveLength(typed.length);
      },
    ),
  );
});

describe('reading a picked file', () => {
  it('refuses one that is too large without reading it', async () => {
    const file = { name: 'big.csv', sizeBytes: 100_000_001, readBytes: jest.fn() };
    expect(await readPickedFile(file)).toEqual({ name: 'big.csv', failure: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('says when the device cannot hand it over', async () => {
    const file = {
      name: 'a.csv',
      sizeBytes: 1,
      readBytes: () => Promise.reject(new Error('gone')),
    };
    expect((await readPickedFile(file)).failure).toBe('unreadable');
  });

  it('gives nothing when it was cancelled while its bytes were on their way', async () => {
    const { name, bytes } = WRITERS.alfanoSummary(madeUpSession());
    const cancel = new AbortController();
    const reading = readPickedFile({ name, sizeBytes: 1, readBytes: async () => bytes }, cancel);
    cancel.abort();
    expect(await reading).toBeNull();
  });
});
