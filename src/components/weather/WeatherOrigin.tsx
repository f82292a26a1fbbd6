import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useNow } from '../../context/useNow';
import type { Air } from '../../modules/weather/airValue';
import { describeHeight, describeOrigin } from '../../modules/wording/describeWeather';
import { Caption, Column } from '../ui';
import { OpenMeteoCredit } from './OpenMeteoCredit';

/** Where the air came from, how old it is, and for which altitude. */
export function WeatherOrigin({
  air,
  hidesHeight,
}: {
  air: Air;
  hidesHeight?: boolean;
}): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const height = hidesHeight ? null : describeHeight(air, locale);
  return (
    <Column gap="none">
      <Caption>{describeOrigin(air, now, locale)}</Caption>
      {height !== null && <Caption>{height}</Caption>}
      {(air.source === 'model' || air.source === 'forecast') && <OpenMeteoCredit />}
    </Column>
  );
}
