import { memo, type ReactNode, useMemo, useState } from 'react';
import { useLocale } from '../../context/locale';
import { nearestMainJet } from '../../modules/jetting/adapt';
import { STANDARD_CARB } from '../../modules/jetting/carb';
import type { ComparedPart } from '../../modules/jetting/choices';
import type { Size } from '../../modules/jetting/parts';
import {
  nextSize,
  NOT_RECORDED,
  type Offer,
  sizesOf,
  type SteppedPart,
} from '../../modules/jetting/stepping';
import { jetsOutside } from '../../modules/preferences/partsListSizes';
import { describeValue } from '../../modules/wording/describeJetting';
import type { FieldMessages } from '../fields/FieldFrame';
import { Select } from '../fields/Select';
import { StepButtons } from '../ui';
import { OtherSizeSheet } from './OtherSizeSheet';

const OTHER_SIZE = 'other-size';

interface Props extends Offer, FieldMessages {
  part: SteppedPart;
  size: Size | null;
  onChange: (part: SteppedPart, size: Size) => void;
  onCompare?: (part: ComparedPart) => void;
}

/** Memoised: a tap on one part must not render the other seven, each with its long list. */
export const PartStepper = memo(function PartStepper({
  part,
  size,
  parts,
  series,
  lastGroove,
  onChange,
  onCompare,
  error,
  hint,
}: Props): ReactNode {
  const locale = useLocale();
  const [showsOthers, setShowsOthers] = useState(false);
  const label = useMemo(() => locale.t(`factors.${part}`), [part, locale]);
  const options = useMemo(() => {
    const listed = sizesOf(part, { parts, series, lastGroove }).map((value) => ({
      value,
      label:
        value === NOT_RECORDED ? locale.t('carb.notRecorded') : describeValue(part, value, locale),
    }));
    return jetsOutside(parts, part).length === 0
      ? listed
      : [...listed, { value: OTHER_SIZE, label: locale.t('carb.otherSize') }];
  }, [part, parts, series, lastGroove, locale]);

  function stepBy(step: 1 | -1): (() => void) | undefined {
    const next =
      part === 'mainJet' && size === null
        ? nearestMainJet(STANDARD_CARB.mainJet, parts.mainJets)
        : nextSize(part, size ?? NOT_RECORDED, step, { parts, series, lastGroove });
    return next === undefined ? undefined : () => onChange(part, next);
  }

  return (
    <>
      <Select
        // An iPhone's wheel must not stay open under the other sizes.
        key={String(showsOthers)}
        label={label}
        error={error}
        hint={hint}
        options={options}
        value={size ?? NOT_RECORDED}
        onChange={(next) => (next === OTHER_SIZE ? setShowsOthers(true) : onChange(part, next))}
        onOpen={
          onCompare && (part === 'needle' || part === 'atomiser')
            ? () => onCompare(part)
            : undefined
        }
      >
        <StepButtons isInField label={label} onDecrease={stepBy(-1)} onIncrease={stepBy(1)} />
      </Select>
      {showsOthers && (
        <OtherSizeSheet
          label={label}
          sizes={jetsOutside(parts, part)}
          onChoose={(jet) => onChange(part, jet)}
          onClose={() => setShowsOthers(false)}
        />
      )}
    </>
  );
});
