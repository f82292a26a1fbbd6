import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectReferenceOf } from '../../modules/logbook/selectors';
import { confirmFitted, selectFitment } from '../../modules/pit/fitted';
import { PartsSheet } from '../jetting/PartsSheet';

/** Lets the user say, part by part, what is in the carburettor now. */
export function FittedSheet({
  engineId,
  onClose,
}: {
  engineId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const carb = useAppSelector(
    (state) => (selectFitment(state, engineId).fitted ?? selectReferenceOf(state, engineId))?.carb,
  );
  return (
    carb && (
      <PartsSheet
        label={t('fitted.question')}
        carb={carb}
        confirmLabel={t('fitted.these')}
        onConfirm={(fitted) => dispatch(confirmFitted(engineId, fitted))}
        onClose={onClose}
      />
    )
  );
}
