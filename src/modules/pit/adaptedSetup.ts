import type { Locale } from '../i18n/locale';
import type { LogThunk } from '../logbook/logbook';
import { adaptedName } from '../logbook/names';
import { selectFuelOf, selectSetupNames } from '../logbook/selectors';
import type { Setup, SetupDraft } from '../logbook/setup';
import { saveSetup } from '../logbook/setupEdits';

/** Keeps an adaptation as a new setup of the reference's engine, on that engine's fuel. */
export function saveAdapted(
  { name, engineId }: Setup,
  adapted: Pick<SetupDraft, 'carb' | 'air' | 'track'>,
  locale: Locale,
): LogThunk<Setup> {
  return (dispatch, getState, { now }) =>
    dispatch(
      saveSetup({
        ...adapted,
        name: adaptedName(name, now().toISOString(), selectSetupNames(getState()), locale),
        engine: { id: engineId },
        fuel: selectFuelOf(getState(), engineId),
        lapTimeS: null,
        maxSpeedKmh: null,
      }),
    );
}
