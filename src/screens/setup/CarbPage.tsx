import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { NumberFields } from '../../components/fields/NumberFields';
import { CarbControls } from '../../components/jetting/CarbControls';
import { Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { RECORDED_SPECS } from '../../modules/forms/setupForm';
import type { Carb } from '../../modules/jetting/carb';
import { useSetupForm } from './useSetupForm';

interface Props {
  saved: Carb | undefined;
}

function Controls({ saved }: Props): ReactNode {
  const { field } = useController({ control: useSetupForm().control, name: 'carb.parts' });
  return <CarbControls carb={field.value} saved={saved} onChange={field.onChange} />;
}

export const CarbPage = memo(function CarbPage({ saved }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Controls saved={saved} />
      <Heading>{t('carb.notSimulated')}</Heading>
      <NumberFields
        section="carb"
        specs={RECORDED_SPECS}
        labelOf={(field) => t(`factors.${field}`)}
        hintOf={(field) => (field === 'floatLevelMm' ? undefined : t('carb.hints.screw'))}
      />
    </>
  );
});
