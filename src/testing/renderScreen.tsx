import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../components/app/AppProviders';
import { darkTheme } from '../themes';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();

/**
 * Renders `component` as the only route, with the app's providers. Takes the
 * options of `createTestStore`, or its result as `context`, and route `params`.
 * Navigation to any other route calls the returned `onNavigate(name, params)`.
 */
export function renderScreen(
  component,
  { params, context, ...storeOptions } = {},
) {
  const testContext = context ?? createTestStore(storeOptions);
  const onNavigate = jest.fn();
  const view = render(
    <AppProviders services={testContext.services} store={testContext.store}>
      <BottomSheetModalProvider>
        <NavigationContainer
          theme={darkTheme}
          onUnhandledAction={({ type, payload }) =>
            onNavigate(payload?.name ?? type, payload?.params)
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Test"
              component={component}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </BottomSheetModalProvider>
    </AppProviders>,
  );
  return { ...view, ...testContext, onNavigate };
}
