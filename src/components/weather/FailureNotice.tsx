import type { PropsWithChildren, ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { FetchFailure } from '../../modules/weather/fetchWeather';
import { Button, Notice } from '../ui';

interface Props extends PropsWithChildren {
  failure: FetchFailure | null;
  onRetry: () => void;
}

/** Why a fetch failed. Its children are other ways forward. */
export function FailureNotice({ failure, onRetry, children }: Props): ReactNode {
  const { t } = useLocale();
  if (!failure) return null;
  return (
    <Notice kind="caution" message={t(`weather.failures.${failure}`)}>
      {children}
      <Button grow icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
