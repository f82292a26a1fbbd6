import fc from 'fast-check';
import { sampleSeason, storedEntries } from '../../../dev/sampleSeason';
import { addSetup } from '../../../test/support/builders';
import {
  aDevice,
  backupOf,
  EXPORTED_AT,
  logOf,
  openOn,
  restore,
} from '../../../test/support/devices';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { selectReference } from '../logbook/selectors';
import { backupFile } from './backupFile';
import { isTooLargeToRestore } from './backupSize';
import { parseBackup, readBackup } from './readBackup';

const SEASON = sampleSeason({ until: new Date('2026-06-01'), runCount: 2 });
const TEXT = backupFile(SEASON, EXPORTED_AT).text;
const { name } = Object.values(SEASON.logbook.setups)[1];

it('restores a log of 6,000 long notes', async () => {
  const run = { ...Object.values(SEASON.logbook.runs)[0], text: 'è'.repeat(2000) };
  const runs = Array.from({ length: 6000 }, (_, index) => ({ ...run, id: `run-${index}` }));
  const { text } = backupFile({ ...SEASON, logbook: { ...SEASON.logbook, runs } }, EXPORTED_AT);
  const backup = await readBackup({
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
  });
  expect([isTooLargeToRestore(text), Object.keys(backup.logbook.runs).length]).toEqual([
    false,
    6000,
  ]);
});

it('knows on writing what is too large to read', () => {
  expect(isTooLargeToRestore('€'.repeat(33_400_000))).toBe(true);
  expect(isTooLargeToRestore('{'.repeat(1_500_001))).toBe(true);
});

describe('reading a file', () => {
  const edited = (edit) => {
    const json = JSON.parse(TEXT);
    edit(json);
    return JSON.stringify(json);
  };
  const withKeysReversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it('gives the same log after an editor has saved it again', () => {
    const resaved = `\ufeff${JSON.stringify(JSON.parse(TEXT), withKeysReversed, '\t')}\n`.replace(
      /\n/g,
      '\r\n',
    );
    expect(parseBackup(resaved)).toEqual(backupOf(SEASON));
    expect(parseBackup(TEXT.replace(/\.000Z/g, '+00:00'))).toEqual(backupOf(SEASON));
  });

  test.each([
    ['cut short', TEXT.slice(0, 900), { cause: 'truncated' }],
    ['empty', '', { cause: 'truncated' }],
    ['a spreadsheet', 'Name;Main jet', { cause: 'foreign' }],
    ['another app’s', '{"version":1,"laps":[]}', { cause: 'foreign' }],
    ['from a newer Spillo', '{"format":"spillo","version":3}', { cause: 'newer' }],
    ['no more than a signature', '{"format":"spillo","version":2}', { cause: 'damaged' }],
    [
      'out of range',
      edited((json) => (json.setups[1].carb.mainJet = 18)),
      { cause: 'damaged', name },
    ],
    [
      'at odds with a setup’s density',
      edited((json) => (json.setups[1].air.conditions.tempC += 1)),
      { cause: 'damaged', name },
    ],
    [
      'at odds with a run’s density',
      edited((json) => (json.runs[0].air.density += 0.001)),
      { cause: 'damaged' },
    ],
    [
      'using an id twice',
      edited((json) => json.setups.push(json.setups[1])),
      { cause: 'damaged', name },
    ],
    [
      'using a reserved word as an id',
      edited((json) => (json.runs[0].id = '__proto__')),
      { cause: 'damaged' },
    ],
    ['misspelling a table', TEXT.replace('"runs":', '"rums":'), { cause: 'damaged' }],
    [
      'holding a table that is no list',
      edited((json) => (json.runs = { ...json.runs })),
      { cause: 'damaged' },
    ],
    [
      '100,000 empty runs',
      edited((json) => (json.runs = Array(100_000).fill({}))),
      { cause: 'damaged' },
    ],
    ['millions of brackets', `{"runs":[${'{},'.repeat(2_000_000)}{}]}`, { cause: 'tooLarge' }],
  ])('refuses one that is %s', (_case, text, refusal) =>
    expect(parseBackup(text)).toEqual(refusal),
  );

  it('refuses one over 100 MB without reading it', async () => {
    const readText = jest.fn();
    expect(await readBackup({ sizeBytes: 100_000_001, readText })).toEqual({ cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('either refuses a mutated one, or restores a log that loads again with nothing lost', async () => {
    const replacingValue = fc
      .tuple(fc.nat(420), fc.jsonValue({ maxDepth: 1 }))
      .map(([place, junk]) => {
        let seen = 0;
        return JSON.stringify(JSON.parse(TEXT), (_key, value) => (seen++ === place ? junk : value));
      });
    const replacingText = fc
      .tuple(fc.nat(TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
      .map(([at, length, junk]) => TEXT.slice(0, at) + junk + TEXT.slice(at + length));
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(fc.oneof(replacingValue, replacingText), async (text) => {
        const { cause } = parseBackup(text);
        outcomes.add(cause);
        if (cause) return;
        const store = aDevice('new');
        const mine = store.dispatch(addSetup());
        restore(store, parseBackup(text));
        const reopened = await openOn(createMemoryStorage(storedEntries(store.getState())));
        expect(logOf(reopened)).toEqual(logOf(store));
        expect(selectReference(reopened.getState())).toEqual(mine);
      }),
      { numRuns: 200 },
    );
    expect([...outcomes]).toEqual(expect.arrayContaining([undefined, 'damaged', 'truncated']));
  });
});
