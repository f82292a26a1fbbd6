import type { ReactNode } from 'react';
import { AirSheet } from '../weather/AirSheet';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { Run } from '../../modules/logbook/run';
import { editRun } from '../../modules/logbook/runEdits';
import { selectTrack } from '../../modules/logbook/selectors';

/** Gives a run its air, or confirms the air that was assumed for it. */
export function RunAirSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const track = useAppSelector((state) => selectTrack(state, run.trackId));
  return (
    <AirSheet
      air={run.air}
      track={track}
      moment={run.ranAt}
      onSave={(air) => dispatch(editRun(run.id, { air, isAirAssumed: false }))}
      onClose={onClose}
    />
  );
}
