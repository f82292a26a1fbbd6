import { roundTo } from '../../utils/numbers';
import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import type { Wish } from '../jetting/advisor/wish';
import { type Band, BANDS } from '../jetting/bands';

/** Under this, a side effect is not worth a mention. */
const NOTICEABLE_PCT = 1;

/** As "3.8 % leaner at full throttle": what each band that was asked about gets, and any side effect. */
export function describeSteps(
  stepPct: Record<Band, number>,
  wish: Wish,
  { t, format }: Locale,
): string {
  const bands = BANDS.filter(
    (band) => wish[band] !== 0 || Math.abs(stepPct[band]) >= NOTICEABLE_PCT,
  );
  return dotted(
    ...bands.map((band) => {
      const pct = roundTo(stepPct[band], 1);
      const where = t(`bandPhrases.${band}`);
      if (pct === 0) return t('advisor.unchanged', { where });
      return `${t(pct > 0 ? 'advisor.richer' : 'advisor.leaner', { pct: format.number(Math.abs(pct)) })} ${where}`;
    }),
  );
}
