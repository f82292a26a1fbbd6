import type { ReactNode } from 'react';
import { Chart } from '../../components/graph/Chart';
import { extentOf } from '../../components/graph/plot';
import { Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';

const MIN_SPAN_KG_M3 = 0.05;

const HOURS = {
  format: (hour: number) => `${String(hour).padStart(2, '0')}:00`,
  minSpan: 1,
  isWhole: true,
};

interface Props {
  points: readonly { hour: number; airDensity: number }[];
  reference: { name: string; airDensity: number };
}

/** Air density through one day, beside the air that the reference was jetted for. */
export function DensityChart({ points, reference }: Props): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { fromMetric, decimals, title } = format.unit('airDensity');
  const level = fromMetric(reference.airDensity);
  const { min, max } = extentOf(points.map(({ airDensity }) => airDensity));

  return (
    <>
      <Heading>{t('graph.density.title')}</Heading>
      <Chart
        summary={t('graph.density.summary', {
          min: format.air(min),
          max: format.air(max),
          name: reference.name,
          reference: format.air(reference.airDensity),
        })}
        height={160}
        x={HOURS}
        y={{
          format: (value) => format.fixed(value, Math.max(decimals - 1, 0)),
          minSpan: Math.abs(fromMetric(reference.airDensity + MIN_SPAN_KG_M3) - level),
          unit: title,
        }}
        lines={[
          {
            label: reference.name,
            points: points.map(({ hour }) => [hour, level]),
            color: palette.text,
            stroke: 'dashed',
          },
          {
            label: t('graph.density.forecast'),
            points: points.map(({ hour, airDensity }) => [hour, fromMetric(airDensity)]),
            color: palette.edited,
            hasDots: true,
          },
        ]}
      />
    </>
  );
}
