import { isEqual } from 'es-toolkit';
import { changePct, roundTo } from '../../utils/numbers';
import type { Locale } from '../i18n/locale';
import type { Answer, LearntTarget } from '../jetting/answer';
import { type Band, BANDS } from '../jetting/bands';
import type { Build, LeanMiss, Miss } from '../jetting/build';
import type { Lessons } from '../jetting/learning/learn';
import type { Remark } from '../jetting/remarks';
import type { Run } from '../logbook/run';
import { hasDetonated, verdictsOf } from '../logbook/verdicts';
import { describeCarb, describePart } from './describeJetting';
import { describeSession } from './describeRun';

const TOP_FIRST = [...BANDS].reverse();

function missWords({ band, pct }: Miss, { t, format }: Locale): { pct: string; where: string } {
  return { pct: format.measure('percent', Math.abs(pct), 1), where: t(`bandPhrases.${band}`) };
}

function describeLeanMiss(miss: LeanMiss, locale: Locale): string {
  return locale.t(
    miss.under === 'floor' ? 'advice.underFloor' : 'advice.lean',
    missWords(miss, locale),
  );
}

function listed(phrases: string[], { t }: Locale): string {
  const last = phrases.at(-1) ?? '';
  return phrases.length < 2
    ? last
    : t('advice.and', { rest: phrases.slice(0, -1).join(', '), last });
}

/** As "3.8 % lean in the mid range" or "On target". Lean comes before rich. */
export function describeStanding(
  { lean: [lean], rich: [rich] }: Build,
  locale: Locale,
): { label: string; tone: 'lean' | 'rich' | 'text' } {
  if (lean) return { label: describeLeanMiss(lean, locale), tone: 'lean' };
  if (rich) return { label: locale.t('advice.rich', missWords(rich, locale)), tone: 'rich' };
  return { label: locale.t('advice.onTarget'), tone: 'text' };
}

/** Everywhere that a lean build is lean, as a warning. */
export function describeLeanness({ lean }: Build, locale: Locale): string {
  const misses = lean.map((miss) => describeLeanMiss(miss, locale));
  return locale.t('advice.leanWarning', { misses: listed(misses, locale) });
}

/** For a lean answer: what to buy, with the whole build that it belongs to. */
export function describeRemedy({ toBuy, target }: Answer, locale: Locale): string {
  if (!toBuy) return locale.t('advice.nothingSold');
  return locale.t(toBuy.build.isLean ? 'advice.buyToImprove' : 'advice.buy', {
    parts: listed(
      toBuy.parts.map((part) => describePart(part, locale)),
      locale,
    ),
    build: describeCarb(toBuy.build.carb, target.reference.carb, locale),
  });
}

export function describeRemark(remark: Remark, locale: Locale): string {
  const { t } = locale;
  if (remark.kind !== 'farTooRich') return t(`advice.remarks.${remark.kind}`);
  const richness = t('advice.remarks.farTooRich', missWords(remark, locale));
  if (!remark.jet) return richness;
  return `${richness} ${t('advice.remarks.smallerJet', { part: describePart(remark.jet, locale) })}`;
}

function describeSign(run: Run, band: Band, locale: Locale): string {
  const { t, format } = locale;
  const date = format.date(run.ranAt);
  const session = describeSession(run.session, locale);
  const when = session ? t('advice.inSession', { session, date }) : t('advice.onDate', { date });
  const verdict = verdictsOf(run)[band];
  if (verdict !== 'lean' && verdict !== 'rich') return t('advice.signs.good', { when });
  if (band === 'main' && hasDetonated(run)) return t('advice.signs.detonation', { when });

  const read = (['piston', 'plug'] as const).find(
    (part) => band === 'main' && run[part] === verdict,
  );
  return t(`advice.signs.${read ?? 'feel'}.${verdict}`, { when });
}

/** By how much an engine's runs move its target, and the run that says most of why. */
export function describeLessons(
  lessons: Lessons,
  runs: readonly { run: Run }[],
  locale: Locale,
): string | null {
  const { t } = locale;
  const moved = TOP_FIRST.filter((band) => roundTo(lessons[band].shiftPct, 1) !== 0);
  const band = moved[0] ?? TOP_FIRST.find((each) => lessons[each].floorRun !== null);
  const reason = band && runs[lessons[band].keyRun ?? lessons[band].floorRun ?? -1];
  if (!band || !reason) return null;

  const sign = describeSign(reason.run, band, locale);
  if (moved.length === 0) return t('advice.runsForbid', { sign });
  const changes = moved.map((each) => {
    const pct = lessons[each].shiftPct;
    return t(
      pct > 0 ? 'advice.moreFuel' : 'advice.lessFuel',
      missWords({ band: each, pct }, locale),
    );
  });
  return t('advice.runsAsk', { changes: listed(changes, locale), sign });
}

/** Why a target is not the reference's parts: the air, the fuel and the engine's runs. */
export function describeReasons(
  { reference, airDensity, fuel, lessons }: LearntTarget,
  runs: readonly { run: Run }[],
  locale: Locale,
): string {
  const { t, format } = locale;
  const airPct = roundTo(changePct(airDensity, reference.airDensity), 1);
  const pct = format.measure('percent', Math.abs(airPct), 1);
  const sentences = [
    airPct === 0
      ? t('advice.sameAir')
      : t(airPct > 0 ? 'advice.denser' : 'advice.thinner', { pct }),
    !isEqual(fuel, reference.fuel) && t('advice.otherFuel'),
    describeLessons(lessons, runs, locale),
  ];
  return sentences.filter(Boolean).join(' ');
}
