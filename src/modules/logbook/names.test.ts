import fc from 'fast-check';
import { anyName } from '../../../test/support/arbitraries';
import { createLocale } from '../i18n/locale';
import { adaptedName, copyName } from './names';

describe('generated names', () => {
  const inLocale = (tag) => createLocale({ language: null, units: 'metric' }, [tag]);
  const JUNE = '2026-06-05T12:00:00.000Z';

  it('drop an earlier suffix, keep the user’s own words, and count up', () => {
    const english = inLocale('en-GB');
    expect(adaptedName('Lonato copy', JUNE, [], english)).toBe('Lonato adapted 5 Jun 2026');
    expect(copyName('Lonato copy', ['Lonato copy'], english)).toBe('Lonato copy (2)');
    expect(copyName('Well adapted for rain', [], english)).toBe('Well adapted for rain copy');
  });

  it('fit 40 characters and never pile up, in any language', () => {
    const anyLocale = fc
      .constantFrom('en-US', 'en-GB', 'it-IT', 'es-ES', 'es-CO', 'fr-FR', 'fr-CA')
      .map(inLocale);
    const anyDay = fc.nat(365).map((day) => new Date(Date.UTC(2026, 0, day)).toISOString());
    fc.assert(
      fc.property(anyName, anyDay, anyLocale, anyLocale, (name, day, first, second) => {
        expect(adaptedName(name, day, [], first).length).toBeLessThanOrEqual(40);
        expect(adaptedName(adaptedName('Zuera', day, [], first), JUNE, [], second)).toBe(
          adaptedName('Zuera', JUNE, [], second),
        );
      }),
    );
  });
});
