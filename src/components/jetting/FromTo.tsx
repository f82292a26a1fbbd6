import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { Icon, Row, Text } from '../ui';

const ARROW_SIZES = { hero: 30, title: 20 };

interface Props {
  from: string;
  to: string;
  variant: keyof typeof ARROW_SIZES;
}

/** "180 → 185", or the one value where it stays. */
export function FromTo({ from, to, variant }: Props): ReactNode {
  const { t } = useLocale();
  if (from === to) return <Text variant={variant}>{to}</Text>;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.fromTo', { from, to })}
      gap={variant === 'hero' ? 'md' : 'xs'}
      wrap
    >
      <Text variant={variant} tone="muted">
        {from}
      </Text>
      <Icon name="arrow-right" size={ARROW_SIZES[variant]} />
      <Text variant={variant}>{to}</Text>
    </Row>
  );
}
