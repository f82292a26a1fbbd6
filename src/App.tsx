import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Presentation } from './components/app/Presentation';
import { ServicesContext } from './context/services';
import { useAppSelector } from './context/store';
import { DEFAULT_PREFERENCES } from './modules/preferences/preferences';
import type { Services } from './modules/services';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { useLaunch } from './screens/launch/useLaunch';
import { Navigator } from './screens/Navigator';

interface Props {
  services: Services;
  /** In a browser, the path that the app is served under. Screens then get addresses. */
  basePath?: string;
}

function OpenedApp({ basePath }: Pick<Props, 'basePath'>): ReactNode {
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <Presentation preferences={preferences}>
      <Navigator basePath={basePath} />
    </Presentation>
  );
}

export function App({ services, basePath }: Props): ReactNode {
  const { launch, retry } = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {launch.status === 'open' ? (
            <StoreProvider store={launch.store}>
              <OpenedApp basePath={basePath} />
            </StoreProvider>
          ) : (
            <Presentation preferences={DEFAULT_PREFERENCES}>
              <LaunchScreen status={launch.status} onRetry={retry} />
            </Presentation>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
