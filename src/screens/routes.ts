import type { PathConfigMap } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoxedPart } from '../modules/jetting/parts';

/** Routes carry ids, never records, so that every screen survives a reload in a browser. */
export type Routes = {
  Simulation: undefined;
  /** Edits a setup, or starts one from a recommendation, from a run, for an engine, or from nothing. */
  Setup:
    | {
        setupId?: string;
        brand?: string;
        model?: string;
        runId?: string;
        engineId?: string;
        isNewEngine?: boolean;
      }
    | undefined;
  /** For the current engine. A forecast hour is a what-if. */
  Adapt: { forecastHour?: string } | undefined;
  /** A setup, or a run to fix. */
  Tune: { setupId?: string; runId?: string };
  Notes: { setupId: string };
  /** Edits a run, adds a note to a setup, or with neither logs a run of the current engine. */
  Run: { runId?: string; setupId?: string } | undefined;
  Logbook: { engineId?: string } | undefined;
  Import: undefined;
  Engines: undefined;
  Engine: { engineId: string };
  Tracks: undefined;
  Track: { trackId?: string } | undefined;
  Recommendations: undefined;
  DayPlan: undefined;
  Preferences: undefined;
  Parts: { part?: BoxedPart } | undefined;
  Needle: { needleId?: string } | undefined;
  Backup: undefined;
  About: undefined;
};

export const PATHS: PathConfigMap<Routes> = {
  Simulation: '',
  Setup: 'setup/:setupId?',
  Adapt: 'adapt',
  Tune: 'tune/:setupId?',
  Notes: 'notes/:setupId',
  Run: 'run/:runId?',
  Logbook: 'logbook',
  Import: 'import',
  Engines: 'engines',
  Engine: 'engine/:engineId',
  Tracks: 'tracks',
  Track: 'track/:trackId?',
  Recommendations: 'recommendations',
  DayPlan: 'day-plan',
  Preferences: 'preferences',
  Parts: 'parts',
  Needle: 'needle/:needleId?',
  Backup: 'backup',
  About: 'about',
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation types `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
