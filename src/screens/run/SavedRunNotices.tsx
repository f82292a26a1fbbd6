import type { ReactNode } from 'react';
import { Button, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { isOtherVersion } from '../../modules/logbook/logbook';
import type { Run } from '../../modules/logbook/run';
import { selectOfferAfter } from '../../modules/pit/afterRun';
import { useOfferAction } from './useOffers';

export function SavedRunNotices({ run }: { run: Run }): ReactNode {
  const { t } = useLocale();
  const offer = useAppSelector((state) => selectOfferAfter(state, run));
  const isCopy = useAppSelector((state) => isOtherVersion(state.logbook.runs, run));
  const actionFor = useOfferAction();
  return (
    <>
      {isCopy && <Notice message={t('run.copyHint')} />}
      {offer && (
        <Button
          icon={offer === 'good' ? 'star-outline' : 'wrench-outline'}
          {...actionFor(offer, run)}
        />
      )}
    </>
  );
}
