import type { ControllerFieldState } from 'react-hook-form';
import { useLocale } from '../../context/locale';

/** A fault shows at once, but a mandatory field is left in peace until the user has been in it. */
export function useShownError({
  error,
  isTouched,
  isDirty,
}: ControllerFieldState): string | undefined {
  const { t } = useLocale();
  const isMerelyEmpty = error?.message === t('fields.required') && !isTouched && !isDirty;
  return isMerelyEmpty ? undefined : error?.message;
}
