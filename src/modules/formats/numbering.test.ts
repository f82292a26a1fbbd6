import { createNumbering } from './numbering';

it('counts each name on from 2, past the numbers that are taken', () => {
  const numbered = createNumbering(20, (name) => name === 'Lonato (3)');
  expect(['Lonato', 'Sarno', 'Lonato'].map(numbered)).toEqual([
    'Lonato (2)',
    'Sarno (2)',
    'Lonato (4)',
  ]);
});

it('tells long names apart that are the same once shortened', () => {
  const numbered = createNumbering(10, () => false);
  expect(['Lonato east', 'Lonato west'].map(numbered)).toEqual(['Lonat… (2)', 'Lonat… (3)']);
});
