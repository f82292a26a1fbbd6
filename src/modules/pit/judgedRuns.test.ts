import { addRunOn, aGarage } from '../../../test/support/builders';
import { sequence } from '../../utils/numbers';
import { logChanged } from '../logbook/logbookSlice';
import { deleteSetup } from '../logbook/setupEdits';
import { selectLearning } from './advice';
import {
  selectCountedRuns,
  selectLeftOutRuns,
  selectRunsBehind,
  selectRunsNeedingAir,
} from './judgedRuns';

const felt = (verdicts) => ({ feel: { idle: null, needle: null, main: null, ...verdicts } });

function garage() {
  const { dispatch, state, at, engineId } = aGarage();
  return {
    dispatch,
    run: (time, run) => dispatch(addRunOn('id-1', { ranAt: at(time), ...run })),
    select: (selector, ...more) => selector(state(), engineId, ...more),
  };
}

test.each([
  ['lean at idle, over one that is not lean', felt({ idle: 'lean' }), { plug: 'good' }],
  ['lean at the top, over one that is lean at idle', { plug: 'lean' }, felt({ idle: 'lean' })],
  ['whose air is known', { plug: 'lean' }, { plug: 'lean', air: null }],
])('of two versions of a run, takes the parts of the one %s', (_case, taken, other) => {
  const versions = [
    { ...taken, carb: { mainJet: 175 } },
    { ...other, carb: { mainJet: 185 } },
  ];
  for (const [first, second] of [versions, [...versions].reverse()]) {
    const { dispatch, run, select } = garage();
    const { id } = run('10:00', first);
    dispatch(logChanged({ put: { runs: [{ ...run('10:01', second), clashOf: id }] } }));
    expect(select(selectCountedRuns)).toMatchObject([
      { carb: { mainJet: 175 }, detonated: false, leanPiston: false },
    ]);
  }
});

it('asks for the air of a run that was lean everywhere, while its engine has a reference', () => {
  const { dispatch, run, select } = garage();
  const { id } = run('10:00', {
    ...felt({ idle: 'lean', needle: 'lean', main: 'lean' }),
    air: null,
  });
  expect(select(selectRunsNeedingAir)).toMatchObject([{ id }]);
  dispatch(deleteSetup('id-1'));
  expect(select(selectRunsNeedingAir)).toEqual([]);
});

it('lists the runs that weigh most from the top end down, and then the latest first', () => {
  const { run, select } = garage();
  const main = run('09:00', { piston: 'lean' });
  const early = run('10:00', felt({ needle: 'good' }));
  const leftOut = run('11:00', { plug: 'rich', isLeftOut: true });
  const late = run('12:00', felt({ needle: 'good' }));
  const idle = run('13:00', felt({ idle: 'lean' }));
  const lessons = select(selectLearning).lessonsIn(main.air.density);
  expect(select(selectRunsBehind, lessons)).toEqual([main, idle, late, leftOut, early]);
});

it('lists the latest 30 of the runs that are left out', () => {
  const { run, select } = garage();
  const runs = sequence({ min: 10, max: 40 }).map((at) => run(`10:${at}`, { isLeftOut: true }));
  expect(select(selectLeftOutRuns)).toEqual(runs.slice(1).reverse());
});
