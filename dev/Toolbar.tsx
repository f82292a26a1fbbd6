import { type ReactNode, useSyncExternalStore } from 'react';
import { keysOf } from '../src/utils/keysOf';
import { download, LOGGER_DOWNLOADS } from './loggerDownloads';
import { type StandIns, SWITCH_POSITIONS } from './standIns/standIns';

interface Props {
  standIns: StandIns;
  now: () => Date;
  onLoadSeason: () => void;
  onEmpty: () => void;
}

export function Toolbar({ standIns, now, onLoadSeason, onEmpty }: Props): ReactNode {
  const switches = useSyncExternalStore(standIns.subscribe, standIns.switches);
  return (
    <aside aria-label="Stand-ins">
      <button onClick={onLoadSeason}>Load sample season</button>
      <button onClick={onEmpty}>Empty the dev store</button>
      <select
        aria-label="Download a logger file"
        value=""
        onChange={({ target }) => {
          const file = LOGGER_DOWNLOADS[target.value]?.(now());
          if (file) download(file);
        }}
      >
        <option value="">Download a logger file</option>
        {keysOf(LOGGER_DOWNLOADS).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      {keysOf(SWITCH_POSITIONS).map((name) => (
        <label key={name}>
          {name}{' '}
          <select
            aria-label={`${name} stand-in`}
            value={switches[name]}
            onChange={({ target }) => standIns.flip({ [name]: target.value })}
          >
            {SWITCH_POSITIONS[name].map((position) => (
              <option key={position}>{position}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  );
}
