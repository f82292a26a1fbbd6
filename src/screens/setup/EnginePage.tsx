import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Select } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { FuelFields } from '../../components/jetting/FuelFields';
import { Button, Caption, Column, Grid, Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { afterModelChange, type EngineSection } from '../../modules/forms/setupEngine';
import {
  ENGINE_BRANDS,
  findRecommendation,
  type Recommendation,
  recommendationsOf,
} from '../../modules/jetting/recommendations';
import { useSetupForm } from './useSetupForm';
import { WhichEngine } from './WhichEngine';

const OTHER = 'other';

interface Props {
  /** The page as the wizard opened it. */
  opened: EngineSection;
  onUseRecommendation: (row: Recommendation) => void;
}

export function EnginePage({ opened, onUseRecommendation }: Props): ReactNode {
  const { t } = useLocale();
  const store = useAppStore();
  const { control, setValue } = useSetupForm();
  const section = useWatch({ control, name: 'engine' });
  const { brand, model, isOther } = section;
  const recommendation = findRecommendation(brand, model);

  function change(fields: Partial<EngineSection>): void {
    setValue('engine', afterModelChange(section, fields, store.getState(), opened), AS_EDIT);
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
          value={isOther ? OTHER : brand}
          onChange={(picked) =>
            change({ isOther: picked === OTHER, brand: picked === OTHER ? '' : picked, model: '' })
          }
        />
        {!isOther && brand !== '' && (
          <Select
            label={t('engine.model')}
            options={recommendationsOf(brand).map(({ engineModel }) => ({
              value: engineModel,
              label: engineModel,
            }))}
            value={model}
            onChange={(picked) => change({ model: picked })}
          />
        )}
      </Grid>
      {isOther && (
        <Grid>
          <TextField
            name="engine.brand"
            next="engine.model"
            label={t('engine.otherBrand')}
            onChangeText={(text) => change({ brand: text })}
          />
          <TextField
            name="engine.model"
            label={t('engine.otherModel')}
            onChangeText={(text) => change({ model: text })}
          />
        </Grid>
      )}
      <WhichEngine section={section} onChange={change} />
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
      <FuelFields />
    </>
  );
}
