import { Fragment, type ReactNode, useMemo, useState } from 'react';
import { useAppSelector } from '../../context/store';
import { assembled, type Carb, type CarbDraft, STANDARD_CARB } from '../../modules/jetting/carb';
import { type ComparedPart, withFitted } from '../../modules/jetting/choices';
import type { Size } from '../../modules/jetting/parts';
import { PARTS_OF_BAND, type SteppedPart, withPart } from '../../modules/jetting/stepping';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { keysOf } from '../../utils/keysOf';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { BandControls } from './BandControls';
import { ChoiceSheet } from './ChoiceSheet';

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
  const box = useAppSelector(selectParts);
  const boxAndSaved = useMemo(() => (saved ? withFitted(box, saved) : box), [box, saved]);
  const parts = withFitted(boxAndSaved, carb);
  const [compared, setCompared] = useState<ComparedPart | null>(null);

  const change = useLatestCallback((part: SteppedPart, size: Size) =>
    onChange(withPart(carb, part, size, parts)),
  );
  const toggleShim = useLatestCallback(() => onChange({ ...carb, clipShim: !carb.clipShim }));
  const comparable = assembled({ ...carb, mainJet: carb.mainJet ?? STANDARD_CARB.mainJet });

  return (
    <>
      {keysOf(PARTS_OF_BAND).map((band) => (
        <Fragment key={band}>
          <BandControls
            band={band}
            carb={carb}
            box={box}
            parts={parts}
            onChange={change}
            onToggleShim={toggleShim}
            onCompare={comparable ? setCompared : undefined}
          />
          {band === 'needle' && underNeedle}
        </Fragment>
      ))}
      {comparable && compared && (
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
