import { dotted } from '../../utils/text';
import { describeValue } from '../wording/describeJetting';
import { describeAir } from '../wording/describeWeather';
import type { Locale } from '../i18n/locale';
import { CARB_SETTINGS } from '../jetting/differences';
import { modelBesideName } from '../logbook/engine';
import type { LogState } from '../logbook/logbook';
import { selectEngine, selectTrack } from '../logbook/selectors';
import type { Setup } from '../logbook/setup';

/** A setup as plain text, for a message to an engine builder. */
export function setupText(state: LogState, setup: Setup, locale: Locale): string {
  const { t, format } = locale;
  const { carb, fuel, air } = setup;
  const { altitudeM } = air.place;
  const engine = selectEngine(state, setup.engineId);
  const engineNames = engine ? [engine.name, modelBesideName(engine)] : [];
  const track = selectTrack(state, setup.trackId);
  const line = (label: string, value: string): string => t('common.labelled', { label, value });

  const carbLines = CARB_SETTINGS.filter(
    (setting) => carb[setting] !== null && carb[setting] !== false,
  ).map((setting) => {
    const value = describeValue(setting, carb[setting], locale);
    const label = t(`factors.${setting}`);
    if (setting === 'clipPos') return line(label, t('carb.grooveFromTop', { groove: value }));
    if (setting === 'airScrewTurns')
      return line(label, t('carb.turns', { count: carb.airScrewTurns, turns: value }));
    return line(label, value);
  });

  const paragraphs = [
    [setup.name, dotted(...engineNames, track?.name, format.date(setup.updatedAt))],
    ['Dell’Orto VHSH 30', ...carbLines],
    [
      line(t('factors.fuelDensity'), format.measure('fuelDensity', fuel.fuelDensity)),
      line(t('factors.oilMixPct'), format.measure('percent', fuel.oilMixPct)),
      line(
        t('run.air.title'),
        dotted(describeAir(air, locale), altitudeM !== null && format.measure('length', altitudeM)),
      ),
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
