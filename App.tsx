import { useState, type ReactElement } from 'react';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './src/components/app/AppProviders';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformAdapters } from './src/platform/types';
import { startApp } from './src/redux/startApp';
import { createAppStore } from './src/redux/store';
import { createServices } from './src/services';

interface AppProps {
  adapters: PlatformAdapters;
}

export function App({ adapters }: AppProps): ReactElement {
  const [services] = useState(() => createServices(adapters));
  const [store] = useState(() => createAppStore(services));
  const [persistor] = useState(() => persistStore(store));

  async function restoreState(): Promise<void> {
    try {
      await store.dispatch(startApp());
    } catch (error) {
      adapters.crashReporter.captureError(error);
    }
  }

  function handleRenderError(error: unknown): void {
    adapters.crashReporter.captureError(error);
    adapters.system.hideSplashScreen();
  }

  return (
    <PersistGate persistor={persistor} onBeforeLift={restoreState}>
      <AppProviders services={services} store={store}>
        <ErrorBoundary onError={handleRenderError}>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    </PersistGate>
  );
}
