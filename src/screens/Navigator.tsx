import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useFeedback } from '../context/feedback';
import { usePalette } from '../context/theme';
import { navigationTheme } from '../context/theme/libraryThemes';
import { AboutScreen } from './about/AboutScreen';
import { AdaptScreen } from './adapt/AdaptScreen';
import { BackupScreen } from './backup/BackupScreen';
import { CrashScreen } from './crash/CrashScreen';
import { DayPlanScreen } from './dayPlan/DayPlanScreen';
import { EngineScreen } from './engine/EngineScreen';
import { EnginesScreen } from './engines/EnginesScreen';
import { ImportScreen } from './import/ImportScreen';
import { LogbookScreen } from './logbook/LogbookScreen';
import { NeedleScreen } from './needle/NeedleScreen';
import { NotesScreen } from './notes/NotesScreen';
import { PartsScreen } from './parts/PartsScreen';
import { PreferencesScreen } from './preferences/PreferencesScreen';
import { RecommendationsScreen } from './recommendations/RecommendationsScreen';
import { PATHS, type Routes } from './routes';
import { RunScreen } from './run/RunScreen';
import { SetupScreen } from './setup/SetupScreen';
import { SimulationScreen } from './simulation/SimulationScreen';
import { TrackScreen } from './track/TrackScreen';
import { TracksScreen } from './tracks/TracksScreen';
import { TuneScreen } from './tune/TuneScreen';

const Stack = createNativeStackNavigator<Routes>();

// On iOS only a swipe from the edge goes back, so that one across a graph reads it.
const SCREEN_OPTIONS = { headerShown: false, title: 'Spillo', fullScreenGestureEnabled: false };

function guarded({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function linkingUnder(path: string): LinkingOptions<Routes> {
  return { prefixes: [], config: { path, initialRouteName: 'Simulation', screens: PATHS } };
}

export function Navigator({ basePath }: { basePath?: string }): ReactNode {
  const palette = usePalette();
  const { withdrawQuestion } = useFeedback();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const linking = useMemo(
    () => (basePath === undefined ? undefined : linkingUnder(basePath)),
    [basePath],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} onStateChange={withdrawQuestion}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guarded}>
        <Stack.Screen name="Simulation" component={SimulationScreen} />
        {/* A swipe turns the wizard's pages, so it must not also close the screen. */}
        <Stack.Screen name="Setup" component={SetupScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Adapt" component={AdaptScreen} />
        <Stack.Screen name="Tune" component={TuneScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen name="Logbook" component={LogbookScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Engines" component={EnginesScreen} />
        <Stack.Screen name="Engine" component={EngineScreen} />
        <Stack.Screen name="Tracks" component={TracksScreen} />
        <Stack.Screen name="Track" component={TrackScreen} />
        <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
        <Stack.Screen name="DayPlan" component={DayPlanScreen} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="Parts" component={PartsScreen} />
        <Stack.Screen name="Needle" component={NeedleScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
