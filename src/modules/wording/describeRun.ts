import { dotted } from '../../utils/text';
import { dayOf } from '../../utils/time';
import type { Quantity } from '../../utils/units';
import type { Locale } from '../i18n/locale';
import type { Run, Session } from '../logbook/run';
import { hasDetonated, verdictsOf } from '../logbook/verdicts';
import { type Figure, SHOWN_DECIMALS } from '../pit/figures';
import { describeChanges } from './describeJetting';

/** The user's own label, else as "Heat 3". Blank for a run that names no session. */
export function describeSession({ kind, number, label }: Session, { t }: Locale): string {
  if (label !== '' || kind === null) return label;
  return [t(`note.sessions.${kind}`), number].filter(Boolean).join(' ');
}

export function runTitle(session: Session, locale: Locale): string {
  return describeSession(session, locale) || locale.t('run.title');
}

export interface MixtureWords {
  label: string;
  tone: 'lean' | 'rich' | 'text';
}

type Signs = Pick<Run, 'feel' | 'plug' | 'piston' | 'detonation' | 'surface'>;

function weightiestSign(run: Signs, tone: 'lean' | 'rich', { t }: Locale): MixtureWords | null {
  const verdicts = verdictsOf(run);
  const band = (['main', 'needle', 'idle'] as const).find((each) => verdicts[each] === tone);
  if (!band) return null;
  const part = (['piston', 'plug'] as const).find((each) => band === 'main' && run[each] === tone);
  return { label: t(`run.signs.${tone}.${part ?? band}`), tone };
}

/** A run's mixture in a word or two. Whatever was lean comes first, even in the wet. */
export function describeMixture(run: Signs, locale: Locale): MixtureWords | null {
  const { t } = locale;
  if (hasDetonated(run)) return { label: t('note.detonation'), tone: 'lean' };
  const lean = weightiestSign(run, 'lean', locale);
  if (lean) return lean;
  if (run.surface === 'wet') return { label: t('note.surfaces.wet'), tone: 'text' };
  const isGood = Object.values(verdictsOf(run)).includes('good');
  return (
    weightiestSign(run, 'rich', locale) ??
    (isGood ? { label: t('verdicts.good'), tone: 'text' } : null)
  );
}

const QUANTITIES: Partial<Record<Figure, Quantity>> = {
  peakExhaustC: 'temperature',
  peakWaterC: 'temperature',
  topSpeedKmh: 'speed',
};

export function describeFigure(figure: Figure, value: number, { format }: Locale): string {
  if (figure === 'bestLapS') return format.lapTime(value);
  return format.measure(QUANTITIES[figure] ?? 'count', value, SHOWN_DECIMALS[figure]);
}

/** As "today, 10:42". Before yesterday it has its date. */
export function describeRunTime(ranAt: string, now: Date, { t, format }: Locale): string {
  const [day, time] = [dayOf(ranAt), format.time(ranAt)];
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1, 12);
  if (day === dayOf(now)) return t('run.today', { time });
  return day === dayOf(yesterday) ? t('run.yesterday', { time }) : `${format.date(ranAt)}, ${time}`;
}

export function describeRunAir(
  { air, isAirAssumed }: Pick<Run, 'air' | 'isAirAssumed'>,
  { t, format }: Locale,
): string {
  if (!air) return t('run.air.none');
  return dotted(format.air(air.density), isAirAssumed && t('run.air.assumed'));
}

/** As "Heat 3 · today, 10:42". */
export function describeRun(
  { session, ranAt }: Pick<Run, 'session' | 'ranAt'>,
  now: Date,
  locale: Locale,
): string {
  return dotted(runTitle(session, locale), describeRunTime(ranAt, now, locale));
}

/** One for each difference in parts or fuel, and in the air where both runs have theirs. */
export function describeRunChanges(from: Run, to: Run, locale: Locale): string[] {
  const [before, after] = from.air && to.air ? [from.air.density, to.air.density] : [0, 0];
  return describeChanges({ ...from, airDensity: before }, { ...to, airDensity: after }, locale);
}
