import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { Icon, Row, Text } from '../ui';

const ARROW_SIZES = { hero: 30, title: 20 };

interface Props {
  from: string;
  to: string;
  variant: keyof typeof ARROW_SIZES;
  /** For where only the new value can be large. */
  fromVariant?: keyof typeof ARROW_SIZES;
}

/** "180 → 185", or the one value where it stays. */
export function FromTo({ from, to, variant, fromVariant = variant }: Props): ReactNode {
  const { t } = useLocale();
  if (from === to) return <Text variant={variant}>{to}</Text>;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.fromTo', { from, to })}
      gap={fromVariant === 'hero' ? 'md' : 'xs'}
      wrap
    >
      <Text variant={fromVariant} tone="muted">
        {from}
      </Text>
      <Icon name="arrow-right" size={ARROW_SIZES[fromVariant]} />
      <Text variant={variant}>{to}</Text>
    </Row>
  );
}
