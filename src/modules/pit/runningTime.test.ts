import { addRunOn, aGarage } from '../../../test/support/builders';
import { saveRenewal } from '../logbook/engineEdits';
import { logChanged } from '../logbook/logbookSlice';
import { selectRunningTime } from './runningTime';

it('sums the engine’s runs since each part’s latest renewal, each run once', () => {
  const { dispatch, state, at, engineId, setup } = aGarage([
    {},
    { engine: { brand: 'TM', model: 'K9' } },
  ]);
  const run = (time, fields, setupId = 'id-1') =>
    dispatch(addRunOn(setupId, { ranAt: at(time), ...fields }));
  const renew = (time, hoursOnPart, id = engineId) =>
    dispatch(saveRenewal({ engineId: id, part: 'piston', renewedAt: at(time), hoursOnPart }));

  run('09:00', { minutes: 60 });
  renew('10:00', 0.5);
  renew('08:00', 9);
  run('11:00', { lapCount: 15, bestLapS: 48 });
  const { id } = run('12:00', { lapCount: 15, bestLapS: 48, minutes: 18 });
  dispatch(logChanged({ put: { runs: [{ ...run('12:00', { minutes: 10 }), clashOf: id }] } }));
  run('13:00', { lapCount: 15 });
  run('14:00', { minutes: 60 }, 'id-2');
  renew('15:00', 0, setup(2).engineId);

  expect(selectRunningTime(state(), engineId, 'piston')).toMatchObject({
    hours: 1,
    untimedRunCount: 1,
  });
  expect(selectRunningTime(state(), engineId, 'bottomEnd')).toMatchObject({
    hours: 1.5,
    renewal: undefined,
  });
});
