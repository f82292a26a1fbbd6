import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { isBlank } from '../../modules/forms/numberField';
import {
  airOf,
  PRESSURE_KINDS,
  type PressureKind,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import type { TrackPlace } from '../../modules/weather/place';
import { Button, Caption, Column, Notice, Segmented } from '../ui';
import { pressureQuestion } from './pressureQuestion';

interface Props {
  form: WeatherForm;
  track: TrackPlace;
  onChange: (kind: PressureKind) => void;
}

/** Whether a typed pressure was measured here or reduced to sea level. In doubt, it asks. */
export function PressureKindField({ form, track, onChange }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const question = pressureQuestion(form, locale);
  if (question) {
    return (
      <Notice kind="caution" message={question.message}>
        {question.answers.map(({ label, value }) => (
          <Button key={value} grow label={label} onPress={() => onChange(value)} />
        ))}
      </Notice>
    );
  }
  if (form.basis.kind !== 'typed' || isBlank(form.pressureHpa)) return null;

  const kind = form.basis.pressureKind ?? 'local';
  const converted = kind === 'seaLevel' && airOf(form, track, locale)?.conditions;
  return (
    <Column gap="xs">
      <Segmented
        hideLabel
        label={t('weather.pressureKind')}
        segments={PRESSURE_KINDS.map((value) => ({
          value,
          label: t(`weather.pressureKinds.${value}`),
        }))}
        value={kind}
        onChange={onChange}
      />
      {converted && (
        <Caption>
          {t('weather.converted', { pressure: format.measure('pressure', converted.pressureHpa) })}
        </Caption>
      )}
    </Column>
  );
}
