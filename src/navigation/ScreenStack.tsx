import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { AppParamList, ScreenMap } from './types';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  /** The first entry is the initial route. */
  screens: Partial<ScreenMap<AppParamList>>;
}

/** A native stack without headers: each screen draws its own `TitleBar`. */
export function ScreenStack({ screens }: ScreenStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
