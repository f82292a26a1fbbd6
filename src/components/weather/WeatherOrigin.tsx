import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useNow } from '../../context/useNow';
import {
  hasFetchedPressure,
  uneditedWeather,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import { describeHeight, describeOrigin } from '../../modules/wording/describeWeather';
import { dotted } from '../../utils/text';
import { Caption, Column } from '../ui';
import { OpenMeteoCredit } from './OpenMeteoCredit';

/** Where the form's values came from, when that was not the keyboard alone. */
export function WeatherOrigin({ form }: { form: WeatherForm }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  if (!form.filledFrom || form.filledFrom.source === 'manual') return null;

  const weather = uneditedWeather(form, locale);
  if (!weather)
    return (
      <Caption>
        {dotted(t('weather.edited'), hasFetchedPressure(form) && t('weather.followsAltitude'))}
      </Caption>
    );

  const height = describeHeight(weather, locale);
  return (
    <Column gap="none">
      <Caption>{describeOrigin(weather, now, locale)}</Caption>
      {height === null ? <OpenMeteoCredit /> : <Caption>{height}</Caption>}
    </Column>
  );
}
