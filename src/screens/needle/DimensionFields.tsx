import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { NumberFields } from '../../components/fields/NumberFields';
import { Caption, Heading, Notice, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { EXTRA_SPECS, type NeedleForm, TAPER_SPECS } from '../../modules/forms/needleForm';
import { NEEDLE_LENGTHS_MM } from '../../modules/jetting/needle';

const GROOVE_COUNTS = [3, 4, 5].map((value) => ({ value, label: String(value) }));

export function DimensionFields(): ReactNode {
  const { t, format } = useLocale();
  const { field, fieldState } = useController<NeedleForm, 'grooves'>({ name: 'grooves' });
  const lengths = mapValues(NEEDLE_LENGTHS_MM, (mm) => format.measure('millimetres', mm));

  return (
    <>
      <NumberFields
        specs={TAPER_SPECS}
        labelOf={(name) => t(`needle.fields.${name}`)}
        hintOf={(name) => (name === 'lengthMm' ? t('needle.lengthHint', lengths) : undefined)}
      />
      <Segmented
        label={t('needle.grooves')}
        segments={GROOVE_COUNTS}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error?.message !== undefined && (
        <Notice isCompact kind="caution" message={fieldState.error.message} />
      )}
      <Heading>{t('needle.extras')}</Heading>
      <Caption>{t('needle.extrasHint')}</Caption>
      <NumberFields specs={EXTRA_SPECS} labelOf={(name) => t(`needle.fields.${name}`)} />
    </>
  );
}
