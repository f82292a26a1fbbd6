import { type ReactNode, useMemo, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { nearestMainJet } from '../../modules/jetting/adapt';
import { BAND_SPANS } from '../../modules/jetting/bands';
import { assembled, type Carb, type CarbDraft, STANDARD_CARB } from '../../modules/jetting/carb';
import { withFitted } from '../../modules/jetting/choices';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Caption, CheckRow, Column, Grid, Heading, Row } from '../ui';
import { ChoiceSheet } from './ChoiceSheet';
import { EmptyBoxNotice } from './EmptyBoxNotice';
import { messagesOf } from './partMessages';
import { type PartValue, type SteppedPart, valuesOf, withPart } from './partOptions';
import { PartStepper } from './PartStepper';

const GROUPS = [
  { band: 'main', steppers: ['mainJet'] },
  { band: 'needle', steppers: ['needle', 'clipPos', 'atomiser'] },
  { band: 'idle', steppers: ['airScrewTurns', 'idleJet', 'idleDiffuser', 'slideCutaway'] },
] as const;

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
  const parts = useMemo(() => (saved ? withFitted(box, saved) : box), [box, saved]);
  const [compared, setCompared] = useState<SteppedPart | null>(null);

  const change = useLatestCallback((part: SteppedPart, value: PartValue) =>
    onChange(withPart(carb, part, value, parts)),
  );
  const comparable = assembled({ ...carb, mainJet: carb.mainJet ?? STANDARD_CARB.mainJet });

  return (
    <>
      <EmptyBoxNotice />
      {GROUPS.map(({ band, steppers }) => (
        <Column key={band} gap="sm">
          <Row spread align="baseline">
            <Heading>{t(`bandNames.${band}`)}</Heading>
            <Caption>{t('carb.span', { ...BAND_SPANS[band] })}</Caption>
          </Row>
          <Grid minWidth={256}>
            {steppers.map((part) => (
              <PartStepper
                key={part}
                part={part}
                values={valuesOf(part, carb, parts)}
                value={carb[part]}
                start={
                  carb[part] === null && part === 'mainJet'
                    ? nearestMainJet(STANDARD_CARB.mainJet, parts.mainJets)
                    : undefined
                }
                onChange={change}
                onCompare={
                  comparable && (part === 'needle' || part === 'atomiser') ? setCompared : undefined
                }
                {...messagesOf(part, carb, box, locale)}
              />
            ))}
            {band === 'needle' && (
              <CheckRow
                isChecked={carb.clipShim}
                title={t('factors.clipShim')}
                detail={t('carb.hints.clipShim')}
                onPress={() => onChange({ ...carb, clipShim: !carb.clipShim })}
              />
            )}
          </Grid>
          {band === 'needle' && underNeedle}
        </Column>
      ))}
      {comparable && (compared === 'needle' || compared === 'atomiser') && (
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
