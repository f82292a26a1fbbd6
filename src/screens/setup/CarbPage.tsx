import type { PropsWithChildren, ReactNode } from 'react';
import { NumberFields } from '../../components/fields/NumberFields';
import { CarbControls } from '../../components/jetting/CarbControls';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { RECORDED_SPECS } from '../../modules/forms/setupForm';
import type { Carb, CarbDraft } from '../../modules/jetting/carb';

interface Props extends PropsWithChildren {
  parts: CarbDraft;
  saved: Carb | undefined;
  onChange: (parts: CarbDraft) => void;
}

/** Its children stand under the simulated parts. */
export function CarbPage({ parts, saved, onChange, children }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <EmptyBoxNotice />
      <CarbControls carb={parts} saved={saved} onChange={onChange} />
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
