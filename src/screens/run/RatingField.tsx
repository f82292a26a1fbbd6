import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { IconButton, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { RunForm } from '../../modules/forms/runForm';
import { RATINGS } from '../../modules/logbook/run';

/** Starts with no rating, and a second tap on the same star returns to that. */
export function RatingField(): ReactNode {
  const { t } = useLocale();
  const { field } = useController<RunForm, 'rating'>({ name: 'rating' });
  return (
    <Row spread wrap gap="none">
      <Text aria-hidden>{t('note.rating')}</Text>
      <Row role="radiogroup" aria-label={t('note.rating')} gap="none">
        {RATINGS.map((rating) => {
          const isLit = rating <= (field.value ?? 0);
          return (
            <IconButton
              key={rating}
              role="radio"
              aria-checked={rating === field.value}
              label={t('note.rated', { rating })}
              icon={isLit ? 'star' : 'star-outline'}
              tone={isLit ? 'primary' : 'muted'}
              size={32}
              onPress={() => field.onChange(rating === field.value ? null : rating)}
            />
          );
        })}
      </Row>
    </Row>
  );
}
