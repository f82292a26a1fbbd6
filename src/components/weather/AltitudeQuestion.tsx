import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppDispatch } from '../../context/store';
import { type NumberText, numberText, readNumber } from '../../modules/forms/numberField';
import { ALTITUDE_SPEC } from '../../modules/forms/weatherForm';
import type { Track } from '../../modules/logbook/track';
import { saveTrack } from '../../modules/logbook/trackEdits';
import { gpsAltitudeAt } from '../../modules/weather/altitude';
import type { Place } from '../../utils/geography';
import { NumberInput } from '../fields/NumberInput';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Button, Column, Notice } from '../ui';

interface Props {
  track: Track;
  /** The altitude that the weather was given for. */
  offeredM: number | null;
}

/** Gives a track its missing altitude: the device's if the user is there, else the user's answer. */
export function AltitudeQuestion({ track, offeredM }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { locator } = useServices();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<NumberText>();
  const value = typed ?? numberText(offeredM, ALTITUDE_SPEC, locale);
  const answerM = readNumber(value, ALTITUDE_SPEC, locale);

  function save(altitudeM: number | null): void {
    if (altitudeM !== null) dispatch(saveTrack({ ...track, altitudeM }, track.id));
  }
  const takeFromDevice = useLatestCallback((device: Place) =>
    save(gpsAltitudeAt(track.coordinates, device)),
  );

  const asksDevice = typed === undefined && track.coordinates !== null;
  useEffect(() => {
    let isWanted = asksDevice;
    if (isWanted) locator.locate().then((device) => isWanted && takeFromDevice(device), noop);
    return () => {
      isWanted = false;
    };
  }, [asksDevice, locator, takeFromDevice]);

  return (
    <Notice kind="caution" message={t('air.altitudeQuestion', { name: track.name })}>
      <Column fill>
        <NumberInput
          label={t('track.fields.altitudeM')}
          spec={ALTITUDE_SPEC}
          value={value}
          onChange={setTyped}
        />
      </Column>
      <Button
        kind="primary"
        label={t('air.saveAltitude')}
        disabled={answerM === null}
        onPress={() => save(answerM)}
      />
    </Notice>
  );
}
