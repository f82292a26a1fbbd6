import { memo, type ReactNode, useMemo, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { type Band, BAND_SPANS } from '../../modules/jetting/bands';
import {
  assembled,
  type Carb,
  type CarbDraft,
  needleOf,
  STANDARD_CARB,
} from '../../modules/jetting/carb';
import { type ComparedPart, withFitted } from '../../modules/jetting/choices';
import { seriesOf, type Size } from '../../modules/jetting/parts';
import { PARTS_OF_BAND, type SteppedPart, withPart } from '../../modules/jetting/stepping';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { keysOf } from '../../utils/keysOf';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Caption, CheckRow, Column, Grid, Heading, Row } from '../ui';
import { ChoiceSheet } from './ChoiceSheet';
import { messagesOf } from './partMessages';
import { PartStepper } from './PartStepper';

function isCompared(part: SteppedPart | null): part is ComparedPart {
  return part === 'needle' || part === 'atomiser';
}

const BandHeading = memo(function BandHeading({ band }: { band: Band }): ReactNode {
  const { t } = useLocale();
  return (
    <Row spread align="baseline">
      <Heading>{t(`bandNames.${band}`)}</Heading>
      <Caption>{t('carb.span', { ...BAND_SPANS[band] })}</Caption>
    </Row>
  );
});

interface Props<T> {
  carb: T;
  /** Its parts stay on offer while others are tried, enabled or not. */
  saved: Carb | undefined;
  onChange: (carb: T) => void;
  /** Stands below the needle band's controls. */
  underNeedle?: ReactNode;
}

/** A control for every simulated part, grouped by the band that it governs. */
export function CarbControls<T extends CarbDraft>({
  carb,
  saved,
  onChange,
  underNeedle,
}: Props<T>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const box = useAppSelector(selectParts);
  const boxAndSaved = useMemo(() => (saved ? withFitted(box, saved) : box), [box, saved]);
  const parts = withFitted(boxAndSaved, carb);
  const [compared, setCompared] = useState<SteppedPart | null>(null);

  const change = useLatestCallback((part: SteppedPart, size: Size) =>
    onChange(withPart(carb, part, size, parts)),
  );
  const toggleShim = useLatestCallback(() => onChange({ ...carb, clipShim: !carb.clipShim }));
  const comparable = assembled({ ...carb, mainJet: carb.mainJet ?? STANDARD_CARB.mainJet });

  return (
    <>
      {keysOf(PARTS_OF_BAND).map((band) => (
        <Column key={band} gap="sm">
          <BandHeading band={band} />
          <Grid minWidth={256}>
            {PARTS_OF_BAND[band].map((part) => (
              <PartStepper
                key={part}
                part={part}
                size={carb[part]}
                parts={parts}
                series={seriesOf(carb.atomiser)}
                lastGroove={Math.max(needleOf(carb).grooves, carb.clipPos)}
                onChange={change}
                onCompare={comparable && isCompared(part) ? setCompared : undefined}
                {...messagesOf(part, carb, box, locale)}
              />
            ))}
            {band === 'needle' && (
              <CheckRow
                isChecked={carb.clipShim}
                title={t('factors.clipShim')}
                detail={t('carb.hints.clipShim')}
                onPress={toggleShim}
              />
            )}
          </Grid>
          {band === 'needle' && underNeedle}
        </Column>
      ))}
      {comparable && isCompared(compared) && (
        <ChoiceSheet
          part={compared}
          carb={comparable}
          parts={parts}
          onChoose={(chosen) =>
            onChange({
              ...withPart(carb, compared, chosen[compared], parts),
              clipPos: chosen.clipPos,
            })
          }
          onClose={() => setCompared(null)}
        />
      )}
    </>
  );
}
