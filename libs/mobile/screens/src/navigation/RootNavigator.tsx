import { SheetHost } from '@liasse/ui';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { AREAS } from './areas';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

// Route names and params are checked where each area declares them, by the `Area` type.
const Stack = createNativeStackNavigator();
const SCREENS = AREAS.flatMap((area) => Object.entries(area.screens) as [string, ComponentType][]);

export function RootNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isReady && AREAS.map(({ Background }, index) => Background && <Background key={index} />)}
      </SheetHost>
    </NavigationContainer>
  );
}
