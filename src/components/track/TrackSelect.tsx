import { uniq } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { useLocale } from '../../context/locale';
import type { Track } from '../../modules/logbook/track';
import { Select } from '../fields/Select';

interface Props {
  tracks: readonly Track[];
  /** The name of the chosen track, blank for none. */
  name: string;
  /** What having no track is called here. */
  noneLabel: string;
  onChange: (track: Track | null) => void;
}

/** Picks among the tracks used before. */
export function TrackSelect({ tracks, name, noneLabel, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const options = useMemo(
    () =>
      uniq(['', ...tracks.map((track) => track.name), name]).map((value) => ({
        value,
        label: value || noneLabel,
      })),
    [tracks, name, noneLabel],
  );

  function choose(chosen: string): void {
    if (chosen !== name) onChange(tracks.find((track) => track.name === chosen) ?? null);
  }

  return <Select label={t('track.title')} options={options} value={name} onChange={choose} />;
}
