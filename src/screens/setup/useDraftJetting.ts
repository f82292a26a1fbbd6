import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { fuelOf } from '../../modules/forms/setupForm';
import { airOf } from '../../modules/forms/weatherForm';
import { assembled, type Jetting } from '../../modules/jetting/carb';
import { airDensity } from '../../modules/weather/air';
import { useSetupForm } from './useSetupForm';

interface DraftJetting {
  /** `null` until the carburettor and the fuel are valid. */
  jetting: Jetting | null;
  /** Until the weather is valid, the jetting is shown in `standInDensity`. */
  hasOwnAir: boolean;
}

export function useDraftJetting(standInDensity: number): DraftJetting {
  const locale = useLocale();
  const { control } = useSetupForm();
  const [engine, parts, weather] = useWatch({ control, name: ['engine', 'carb.parts', 'weather'] });

  return useMemo(() => {
    const carb = assembled(parts);
    const fuel = fuelOf(engine, locale);
    const air = airOf(weather, locale);
    return {
      jetting: carb && fuel && { carb, fuel, airDensity: air ? airDensity(air) : standInDensity },
      hasOwnAir: air !== null,
    };
  }, [engine, parts, weather, standInDensity, locale]);
}
