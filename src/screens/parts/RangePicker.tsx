import { type ReactNode, useState } from 'react';
import type { Option } from '../../components/fields/OptionPicker';
import { Select } from '../../components/fields/Select';
import { Button, Caption, Card, Grid, Row, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { type BoxedPart, CATALOGUE, LIST_OF, type Size } from '../../modules/jetting/parts';
import { kitStepsOf, sizesInRange } from '../../modules/preferences/partsListSizes';

function labelled<T>(values: readonly T[]): Option<T>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

interface Props {
  part: BoxedPart;
  onReplace: (sizes: Size[]) => void;
  onAdd: (sizes: Size[]) => void;
}

/** "From … to … every …", the way jet kits are sold. */
export function RangePicker({ part, onReplace, onAdd }: Props): ReactNode {
  const { t } = useLocale();
  const sizes: readonly Size[] = CATALOGUE[LIST_OF[part]];
  const { steps, usual } = kitStepsOf(part);
  const [from, setFrom] = useState(sizes[0] ?? '');
  const [to, setTo] = useState(sizes.at(-1) ?? '');
  const [step, setStep] = useState(usual);
  const options = labelled(sizes);
  const picked = sizesInRange(sizes, from, to, step);

  return (
    <Card>
      <Grid minWidth={120}>
        <Select label={t('parts.from')} options={options} value={from} onChange={setFrom} />
        <Select label={t('parts.to')} options={options} value={to} onChange={setTo} />
      </Grid>
      <Segmented
        label={t('parts.every')}
        segments={labelled(steps)}
        value={step}
        onChange={setStep}
      />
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
