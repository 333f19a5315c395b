import type { ComponentType, ReactElement } from 'react';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './src/components/app/AppProviders';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformAdapters } from './src/platform/types';
import { startApp } from './src/redux/startApp';
import { createAppStore } from './src/redux/store';
import { createServerConnection, createServices } from './src/services';

/**
 * Creates the services and the store, once for the process, and returns the root
 * component. Android mounts the root again whenever it recreates the activity.
 */
export function createApp(
  adapters: PlatformAdapters,
  connection = createServerConnection(adapters),
): ComponentType {
  const services = createServices(adapters, connection);
  const store = createAppStore(services);
  const persistor = persistStore(store);
  let startup: Promise<void> | undefined;

  function restoreState(): Promise<void> {
    startup ??= store.dispatch(startApp());
    return startup;
  }

  function handleRenderError(error: unknown): void {
    adapters.crashReporter.captureError(error);
    adapters.system.hideSplashScreen();
  }

  return function App(): ReactElement {
    return (
      <PersistGate persistor={persistor} onBeforeLift={restoreState}>
        <AppProviders services={services} store={store}>
          <ErrorBoundary onError={handleRenderError}>
            <RootNavigator />
          </ErrorBoundary>
        </AppProviders>
      </PersistGate>
    );
  };
}
