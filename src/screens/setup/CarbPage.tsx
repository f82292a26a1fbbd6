import type { PropsWithChildren, ReactNode } from 'react';
import { NumberFields } from '../../components/fields/NumberFields';
import { CarbControls } from '../../components/jetting/CarbControls';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { RECORDED_SPECS } from '../../modules/forms/setupForm';
import { useWizard } from './WizardProvider';

/** Its children stand under the simulated parts. */
export function CarbPage({ children }: PropsWithChildren): ReactNode {
  const { start, draft, enterParts } = useWizard();
  const { t } = useLocale();
  return (
    <>
      <EmptyBoxNotice />
      <CarbControls carb={draft.parts} saved={start.draft.carb} onChange={enterParts} />
      {children}
      <Heading>{t('carb.notSimulated')}</Heading>
      <NumberFields
        section="carb"
        specs={RECORDED_SPECS}
        labelOf={(field) => t(`factors.${field}`)}
        hintOf={(field) => (field === 'floatLevelMm' ? undefined : t('carb.hints.screw'))}
      />
    </>
  );
}
