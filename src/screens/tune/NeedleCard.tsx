import { type ReactNode, useMemo } from 'react';
import { Swatch } from '../../components/graph/Swatch';
import { Caption, Card, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import { needleOf } from '../../modules/jetting/carb';
import { meteringDepthMm } from '../../modules/jetting/metering';
import { diameterAtMm, type Needle } from '../../modules/jetting/needle';
import { seriesOf } from '../../modules/jetting/parts';
import { dotted } from '../../utils/text';
import { NeedleDrawing } from './NeedleDrawing';
import { useWorkbench } from './Workbench';

/** The needle in its atomiser, over the other setup's, at the throttle being read on the graph. */
export function NeedleCard(): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { carb, comparison, throttlePct } = useWorkbench();
  const needle = useMemo(() => needleOf(carb), [carb]);
  const { atomiser } = carb;
  const { against, otherName } = comparison;
  const other = against.jetting.carb;

  function describeMetering(each: Needle, inAtomiser: string): string {
    const diameterMm = diameterAtMm(each, meteringDepthMm(each, seriesOf(inAtomiser), throttlePct));
    return t('tune.metering', {
      needle: each.name,
      atomiser: inAtomiser,
      diameter: format.fixed(diameterMm, 2),
    });
  }

  return (
    <Card role="group" aria-label={t('tune.drawing')}>
      <Caption>{t('tune.metersAt', { throttle: throttlePct })}</Caption>
      <NeedleDrawing needle={needle} atomiser={atomiser} other={other} throttlePct={throttlePct} />
      <Row wrap spread gap="xs">
        <Row>
          <Swatch color={palette.brass} stroke="bold" />
          <Caption tone="text">{describeMetering(needle, atomiser)}</Caption>
        </Row>
        <Row shrink>
          <Swatch color={palette.text} stroke="dashed" />
          <Caption>{dotted(otherName, describeMetering(needleOf(other), other.atomiser))}</Caption>
        </Row>
      </Row>
    </Card>
  );
}
