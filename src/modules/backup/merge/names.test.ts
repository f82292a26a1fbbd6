import { isSameName } from './names';

test.each([
  ['Race (2)', 'Race', true],
  ['Race (12)', 'Race (3)', true],
  ['Race (2) rebuilt', 'Race rebuilt', false],
  ['Race', 'Spare', false],
])('%s, edited to %s, was only numbered: %s', (name, edited, isSame) => {
  expect(isSameName({ name, revisions: ['a'] }, { name: edited, revisions: ['a', 'b'] })).toBe(
    isSame,
  );
});
