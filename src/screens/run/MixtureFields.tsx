import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { Column, Heading, type Segment } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { DETONATIONS, VERDICTS } from '../../modules/logbook/run';
import { RatingField } from './RatingField';

/** The signs that say most about seizing come first. */
export function MixtureFields(): ReactNode {
  const { t } = useLocale();
  const verdicts = VERDICTS.map((value): Segment<string> => ({
    value,
    label: t(`verdicts.${value}`),
    tone: value === 'good' ? undefined : value,
  }));
  const detonations = DETONATIONS.map((value): Segment<string> => ({
    value,
    label: t(`note.detonations.${value}`),
    tone: value === 'none' ? undefined : 'lean',
  }));

  return (
    <Column gap="sm">
      <Heading>{t('note.mixture')}</Heading>
      <ChoiceField name="piston" label={t('note.piston')} segments={verdicts} />
      <ChoiceField name="detonation" label={t('note.detonation')} segments={detonations} />
      {(['main', 'needle', 'idle'] as const).map((band) => (
        <ChoiceField
          key={band}
          name={`feel.${band}`}
          label={t(`bandNames.${band}`)}
          caption={t(`bandCaptions.${band}`)}
          segments={verdicts}
        />
      ))}
      <ChoiceField name="plug" label={t('note.plug')} segments={verdicts} />
      <RatingField />
    </Column>
  );
}
