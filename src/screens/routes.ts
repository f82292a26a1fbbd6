import type { PathConfigMap } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoxedPart } from '../modules/jetting/parts';

/** Routes carry ids, never records, so that every screen survives a reload in a browser. */
export type Routes = {
  Simulation: undefined;
  /** Edits a setup, or starts a new one from a recommendation, from a run, or from nothing. */
  Setup:
    { setupId?: string; engineBrand?: string; engineModel?: string; noteId?: string } | undefined;
  Adapt: { baseId?: string; forecastHour?: string } | undefined;
  Tune: { setupId: string; noteId?: string };
  Notes: { setupId: string };
  Note: { setupId: string; noteId?: string };
  Recommendations: undefined;
  DayPlan: undefined;
  Preferences: undefined;
  Parts: { part?: BoxedPart } | undefined;
  Needle: undefined;
  Backup: undefined;
  About: undefined;
};

export const PATHS: PathConfigMap<Routes> = {
  Simulation: '',
  Setup: 'setup/:setupId?',
  Adapt: 'adapt',
  Tune: 'tune/:setupId',
  Notes: 'notes/:setupId',
  Note: 'note/:setupId/:noteId?',
  Recommendations: 'recommendations',
  DayPlan: 'day-plan',
  Preferences: 'preferences',
  Parts: 'parts',
  Needle: 'needle',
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
