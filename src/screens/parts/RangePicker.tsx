import { type ReactNode, useState } from 'react';
import { Select } from '../../components/fields/Select';
import { Button, Caption, Card, Grid, Row, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { Size } from '../../modules/jetting/parts';

const STEPS = [1, 2, 3, 5, 10].map((value) => ({ value, label: String(value) }));

interface Props {
  sizes: readonly Size[];
  onReplace: (sizes: Size[]) => void;
  onAdd: (sizes: Size[]) => void;
}

/** "From … to … every …", the way jet kits are sold. */
export function RangePicker({ sizes, onReplace, onAdd }: Props): ReactNode {
  const { t } = useLocale();
  const [from, setFrom] = useState(0);
  const [to, setTo] = useState(sizes.length - 1);
  const [step, setStep] = useState(5);
  const options = sizes.map((size, index) => ({ value: index, label: String(size) }));
  const picked = sizes
    .slice(Math.min(from, to), Math.max(from, to) + 1)
    .filter((_, index) => index % step === 0);

  return (
    <Card>
      <Grid minWidth={120}>
        <Select label={t('parts.from')} options={options} value={from} onChange={setFrom} />
        <Select label={t('parts.to')} options={options} value={to} onChange={setTo} />
      </Grid>
      <Segmented label={t('parts.every')} segments={STEPS} value={step} onChange={setStep} />
      <Caption>{picked.join(', ')}</Caption>
      <Row align="stretch">
        <Button grow label={t('parts.addRange')} onPress={() => onAdd(picked)} />
        <Button
          grow
          kind="primary"
          label={t('parts.onlyRange')}
          onPress={() => onReplace(picked)}
        />
      </Row>
    </Card>
  );
}
