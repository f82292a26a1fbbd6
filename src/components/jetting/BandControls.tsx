import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useLocale } from '../../context/locale';
import { type Band, BAND_SPANS } from '../../modules/jetting/bands';
import { type CarbDraft, needleOf, SETTINGS_OF_BAND } from '../../modules/jetting/carb';
import type { ComparedPart } from '../../modules/jetting/choices';
import { type Parts, seriesOf, type Size } from '../../modules/jetting/parts';
import { PARTS_OF_BAND, type SteppedPart } from '../../modules/jetting/stepping';
import { Caption, CheckRow, Column, Grid, Heading, Row } from '../ui';
import { messagesOf } from './partMessages';
import { PartStepper } from './PartStepper';

interface Props {
  band: Band;
  carb: CarbDraft;
  /** What is ticked. */
  box: Parts;
  /** What is on offer. */
  parts: Parts;
  onChange: (part: SteppedPart, size: Size) => void;
  onToggleShim: () => void;
  onCompare: ((part: ComparedPart) => void) | undefined;
}

/** A step in one circuit must not render the other two. */
function showsTheSame({ carb: was, ...before }: Props, { carb: is, ...after }: Props): boolean {
  return (
    shallowEqual(before, after) &&
    was.ownNeedle === is.ownNeedle &&
    SETTINGS_OF_BAND[after.band].every((setting) => was[setting] === is[setting])
  );
}

export const BandControls = memo(function BandControls({
  band,
  carb,
  box,
  parts,
  onChange,
  onToggleShim,
  onCompare,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Column gap="sm">
      <Row spread align="baseline">
        <Heading>{t(`bandNames.${band}`)}</Heading>
        <Caption>{t('carb.span', { ...BAND_SPANS[band] })}</Caption>
      </Row>
      <Grid minWidth={256}>
        {PARTS_OF_BAND[band].map((part) => (
          <PartStepper
            key={part}
            part={part}
            size={carb[part]}
            parts={parts}
            series={seriesOf(carb.atomiser)}
            lastGroove={Math.max(needleOf(carb).grooves, carb.clipPos)}
            onChange={onChange}
            onCompare={onCompare}
            {...messagesOf(part, carb, box, locale)}
          />
        ))}
        {band === 'needle' && (
          <CheckRow
            isChecked={carb.clipShim}
            title={t('factors.clipShim')}
            detail={t('carb.hints.clipShim')}
            onPress={onToggleShim}
          />
        )}
      </Grid>
    </Column>
  );
}, showsTheSame);
