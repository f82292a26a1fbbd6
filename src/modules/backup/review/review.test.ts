import { addRunOn, aLog, aTrack, OWN_NEEDLE } from '../../../../test/support/builders';
import { aDevice, backupOf, editSetup, logOf } from '../../../../test/support/devices';
import { createLocale } from '../../i18n/locale';
import { editEngine } from '../../logbook/engineEdits';
import { addNeedle } from '../../logbook/needleEdits';
import { chooseReference } from '../../logbook/setupEdits';
import { enableOnly } from '../../preferences/partsListSlice';
import { changePreferences } from '../../preferences/preferencesSlice';
import { mergeBackup } from '../mergeBackup';
import { offerDescriber } from './describeOffer';
import { groupsOf, reviewRows } from './reviewRows';

const START = aLog([{ track: aTrack() }, { name: 'Wet' }]);
const [ENGINE] = Object.keys(START.logbook.engines);

function reviewAfter(mine, theirs) {
  const [a, b] = [aDevice('a', START), aDevice('b', START)];
  for (const action of mine) a.dispatch(action);
  for (const action of theirs) b.dispatch(action);
  const backup = backupOf(b.getState());
  return {
    groups: groupsOf(mergeBackup(a.getState(), backup).offers),
    describe: offerDescriber(
      logOf(a),
      backup.logbook,
      createLocale({ language: 'en', units: 'metric' }),
    ),
  };
}

it('names each thing, and shows only the values that differ', () => {
  const { groups, describe } = reviewAfter(
    [
      editSetup('id-1', { carb: { mainJet: 172 } }),
      editEngine(ENGINE, { name: 'Race' }),
      addNeedle(OWN_NEEDLE),
      enableOnly('mainJet', [170, 175]),
    ],
    [
      editSetup('id-1', { lapTimeS: 47.3 }),
      editEngine(ENGINE, { name: 'Number 1' }),
      addNeedle({ ...OWN_NEEDLE, tipMm: 1.2 }),
      chooseReference('id-2'),
      enableOnly('mainJet', [175, 178, 180, 182, 185, 188, 190]),
      changePreferences({ units: 'imperial' }),
    ],
  );
  const words = groups.flatMap(({ offers }) => offers.map(describe));
  expect(
    words.map(({ title, differences }) => [
      title,
      ...differences.map((each) => Object.values(each).join(' | ')),
    ]),
  ).toEqual([
    ['Baseline', 'Main jet | 172 | 180', 'Lap time | – | 47.3\u00a0s'],
    ['Race', 'Name | Race | Number 1'],
    ['Mine (2)'],
    ['Reference', 'Setup name | Baseline | Wet', 'Main jet | 172 | 180'],
    ['Available parts', 'Jets | 170 | 178, 180, 182, 185 (+2)'],
    ['Preferences', 'Units | Metric | Imperial'],
  ]);
  expect(words[0].detail).toBe('Race · South Garda · Main jet 172');
  expect(words[2].detail).toContain('renamed, since you have another Mine');
});

it('shows the latest three of a long group until it is opened', () => {
  const days = [2, 5, 1, 4, 3];
  const { groups } = reviewAfter(
    [],
    days.map((day) => addRunOn('id-1', { ranAt: `2026-06-0${day}T08:00:00.000Z`, text: `${day}` })),
  );
  const outline = (openKeys) =>
    reviewRows(groups, openKeys)
      .map((row) => row.offer?.theirs.text ?? row.type)
      .join(' ');
  expect(outline([])).toBe('heading group 5 4 3 fold');
  expect(outline([groups[0].key])).toBe('heading group 5 4 3 fold 2 1');
});
