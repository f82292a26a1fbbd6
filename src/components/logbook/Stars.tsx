import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { RATINGS } from '../../modules/logbook/run';
import { Icon, Row } from '../ui';

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useLocale();
  return (
    <Row accessible role="img" aria-label={t('note.rated', { rating })} gap="none">
      {RATINGS.map((star) => (
        <Icon
          key={star}
          name={star <= rating ? 'star' : 'star-outline'}
          size={18}
          tone={star <= rating ? 'primary' : 'muted'}
        />
      ))}
    </Row>
  );
}
