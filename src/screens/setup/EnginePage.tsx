import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../components/fields/NumberField';
import { Select } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { Button, Caption, Column, Grid, Heading, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { readNumber } from '../../modules/forms/numberField';
import { FUEL_SPECS, type SetupForm } from '../../modules/forms/setupForm';
import { SCANT_OIL_PCT } from '../../modules/jetting/premix';
import {
  ENGINE_BRANDS,
  findRecommendation,
  type Recommendation,
  recommendationsOf,
} from '../../modules/jetting/recommendations';
import { nameAfterEngine } from '../../modules/logbook/setup';
import { Premix } from './Premix';
import { useSetupForm } from './useSetupForm';

const OTHER = 'other';

export function EnginePage({
  onUseRecommendation,
}: {
  onUseRecommendation: (row: Recommendation) => void;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { control, setValue } = useSetupForm();
  const engine = useWatch({ control, name: 'engine' });
  const { engineBrand, engineModel, isOther } = engine;
  const recommendation = findRecommendation(engineBrand, engineModel);
  const oilMixPct = readNumber(engine.oilMixPct, FUEL_SPECS.oilMixPct, locale);

  /** The name follows the engine until the user types one of their own. */
  function changeEngine(change: Partial<SetupForm['engine']>): void {
    const changed = { ...engine, ...change };
    const isNamedByUser = engine.name !== '' && engine.name !== nameAfterEngine(engine);
    setValue(
      'engine',
      isNamedByUser ? changed : { ...changed, name: nameAfterEngine(changed) },
      AS_EDIT,
    );
  }

  return (
    <>
      <Grid>
        <Select
          label={t('engine.brand')}
          options={[
            ...ENGINE_BRANDS.map((value) => ({ value, label: value })),
            { value: OTHER, label: t('engine.other') },
          ]}
          value={isOther ? OTHER : engineBrand}
          onChange={(brand) =>
            changeEngine({
              isOther: brand === OTHER,
              engineBrand: brand === OTHER ? '' : brand,
              engineModel: '',
            })
          }
        />
        {!isOther && engineBrand !== '' && (
          <Select
            label={t('engine.model')}
            options={recommendationsOf(engineBrand).map((row) => ({
              value: row.engineModel,
              label: row.engineModel,
            }))}
            value={engineModel}
            onChange={(model) => changeEngine({ engineModel: model })}
          />
        )}
      </Grid>
      {isOther && (
        <Grid>
          <TextField
            name="engine.engineBrand"
            label={t('engine.otherBrand')}
            onChangeText={(text) => changeEngine({ engineBrand: text })}
          />
          <TextField
            name="engine.engineModel"
            label={t('engine.otherModel')}
            onChangeText={(text) => changeEngine({ engineModel: text })}
          />
        </Grid>
      )}
      <TextField name="engine.name" label={t('engine.name')} />
      <Column gap="xs">
        <Button
          icon="engine-outline"
          label={t('recommendations.use')}
          disabled={!recommendation}
          onPress={() => recommendation && onUseRecommendation(recommendation)}
        />
        <Caption centred>
          {t(recommendation ? 'recommendations.useHint' : 'recommendations.needsEngine')}
        </Caption>
      </Column>

      <Heading>{t('engine.fuel')}</Heading>
      <Grid>
        <NumberField
          name="engine.fuelDensity"
          label={t('factors.fuelDensity')}
          spec={FUEL_SPECS.fuelDensity}
        />
        <NumberField
          name="engine.oilMixPct"
          label={t('factors.oilMixPct')}
          spec={FUEL_SPECS.oilMixPct}
          hint={
            oilMixPct
              ? `${format.measure('percent', oilMixPct)} = ${format.number(100 / oilMixPct, 1)}:1`
              : undefined
          }
        />
      </Grid>
      {oilMixPct !== null && oilMixPct < SCANT_OIL_PCT && (
        <Notice kind="caution" message={t('engine.scantOil', { pct: SCANT_OIL_PCT })} />
      )}
      <Premix oilMixPct={oilMixPct} />
    </>
  );
}
