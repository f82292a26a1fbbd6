import { LANGUAGES } from './language';
import { createLocale } from './locale';
import { TRANSLATIONS } from './translations';

function placeholdersByKey(node, path = '') {
  if (typeof node === 'string') return { [path]: (node.match(/{{\w+}}/g) ?? []).sort() };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => placeholdersByKey(child, `${path}.${key}`)),
  );
}

const onDevice = (...tags) => createLocale({ language: null, units: 'metric' }, tags);

test.each(LANGUAGES.slice(1))(
  '%s has the keys and placeholders of English, in words of its own',
  (language) => {
    expect(placeholdersByKey(TRANSLATIONS[language])).toEqual(placeholdersByKey(TRANSLATIONS.en));
    for (const [topic, { body }] of Object.entries(TRANSLATIONS[language].help))
      expect(body).not.toBe(TRANSLATIONS.en.help[topic].body);
  },
);

test.each([
  [['it-IT'], 'it', '1,5'],
  [['de-CH', 'fr-FR'], 'fr', '1,5'],
  [['es-MX'], 'es', '1.5'],
  [['de-DE'], 'en', '1.5'],
  [['en-US@posix'], 'en', '1.5'],
])('a device set to %j speaks %s and writes %s', (tags, language, number) => {
  expect([onDevice(...tags).language, onDevice(...tags).format.number(1.5)]).toEqual([
    language,
    number,
  ]);
});

it('signs deltas, and never writes −0.0', () => {
  expect([7.27, -4.94, -0.04].map((pct) => onDevice('en').format.signed(pct))).toEqual([
    '+7.3',
    '−4.9',
    '0.0',
  ]);
});

it('writes lap times as a stopwatch does', () => {
  expect([47.312, 62.5, 119.9999].map(onDevice('en').format.lapTime)).toEqual([
    '47.312',
    '1:02.50',
    '2:00.00',
  ]);
});

it('counts in each language’s own plurals', () => {
  const turns = (tag) => onDevice(tag).t('carb.turns', { count: 1.5, turns: '1½' });
  expect([turns('en'), turns('fr')]).toEqual([
    expect.stringMatching(/turns$/),
    expect.stringMatching(/tour$/),
  ]);
});
