import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { NumberInput } from '../fields/NumberInput';
import { Grid, Stat } from '../ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { BLANK, type NumberSpec, readNumber } from '../../modules/forms/numberField';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { oilMl } from '../../modules/jetting/premix';

const PETROL_SPEC: NumberSpec = { schema: z.number().min(0.1).max(250), quantity: 'volume' };

/** A calculator beside the oil field. Nothing of it is saved. */
export function Premix({ oilMixPct }: { oilMixPct: number | null }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const [petrol, setPetrol] = useState(BLANK);
  const petrolL = readNumber(petrol, PETROL_SPEC, locale);
  const oil =
    petrolL === null || oilMixPct === null
      ? NO_VALUE
      : format.measure('smallVolume', oilMl(petrolL, oilMixPct));

  return (
    <Grid>
      <NumberInput
        label={t('engine.petrol')}
        spec={PETROL_SPEC}
        value={petrol}
        onChange={setPetrol}
      />
      <View aria-live="polite" style={styles.answer}>
        <Stat label={t('engine.oilToAdd')} value={oil} />
      </View>
    </Grid>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
