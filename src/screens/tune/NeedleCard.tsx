import type { ReactNode } from 'react';
import { Swatch } from '../../components/graph/Swatch';
import { Caption, Card, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import { type Carb, needleOf } from '../../modules/jetting/carb';
import { meteringDepthMm } from '../../modules/jetting/metering';
import { diameterAtMm } from '../../modules/jetting/needle';
import { seriesOf } from '../../modules/jetting/parts';
import { dotted } from '../../utils/text';
import { NeedleDrawing } from './NeedleDrawing';

interface Props {
  carb: Carb;
  other: Carb;
  otherName: string;
  throttlePct: number;
}

/** The needle in its atomiser, over the other setup's, at the throttle being read on the graph. */
export function NeedleCard({ carb, other, otherName, throttlePct }: Props): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();

  function describeMetering(each: Carb): string {
    const needle = needleOf(each);
    const diameterMm = diameterAtMm(
      needle,
      meteringDepthMm(needle, seriesOf(each.atomiser), throttlePct),
    );
    return t('tune.metering', {
      needle: each.needle,
      atomiser: each.atomiser,
      diameter: format.fixed(diameterMm, 2),
    });
  }

  return (
    <Card role="group" aria-label={t('tune.drawing')}>
      <Caption>{t('tune.metersAt', { throttle: throttlePct })}</Caption>
      <NeedleDrawing
        needle={needleOf(carb)}
        atomiser={carb.atomiser}
        other={other}
        throttlePct={throttlePct}
      />
      <Row wrap spread gap="xs">
        <Row>
          <Swatch color={palette.brass} stroke="bold" />
          <Caption tone="text">{describeMetering(carb)}</Caption>
        </Row>
        <Row shrink>
          <Swatch color={palette.text} stroke="dashed" />
          <Caption>{dotted(otherName, describeMetering(other))}</Caption>
        </Row>
      </Row>
    </Card>
  );
}
