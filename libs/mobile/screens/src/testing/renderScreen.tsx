import type { Runtime } from '@liasse/core';
import { startSignedInRuntime } from '@liasse/core/testing';
import type { TestRuntime, TestRuntimeOptions } from '@liasse/core/testing';
import { FlashMessageHost, SheetHost } from '@liasse/ui';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { ParamListBase, Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from '../app/AppProviders';
import type { Area, RootParams } from '../navigation/types';

const Stack = createNativeStackNavigator();
const EmptyScreen = (): null => null;

interface RenderOptions extends TestRuntimeOptions {
  params?: object;
  /** The routes that the screen may open. They render nothing. */
  destinations?: (keyof RootParams)[];
  /** Routes that do render, for a flow of several screens. */
  screens?: Partial<Area<RootParams>['screens']>;
}

export interface RenderedScreen extends TestRuntime {
  /** The route is named `Subject` at first, and `Previous` after going back. */
  getCurrentRoute: () => Route<string> | undefined;
}

/** Renders `element` under the app's providers, with no navigator. */
export async function renderWithRuntime(runtime: Runtime, element: ReactElement): Promise<void> {
  await render(<AppProviders runtime={runtime}>{element}</AppProviders>);
}

/** Renders one screen, signed in and unlocked, on the real runtime and a fake device and API. */
export async function renderScreen(
  component: ComponentType<never>,
  { params, destinations = [], screens = {}, ...options }: RenderOptions = {},
): Promise<RenderedScreen> {
  const testRuntime = await startSignedInRuntime(options);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const initialState = { index: 1, routes: [{ name: 'Previous' }, { name: 'Subject', params }] };

  await renderWithRuntime(
    testRuntime.runtime,
    <>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries({ Subject: component, ...screens }).map(([name, screenComponent]) => (
              <Stack.Screen key={name} name={name} component={screenComponent as ComponentType} />
            ))}
            {['Previous', ...destinations].map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
      <FlashMessageHost />
    </>,
  );
  return { ...testRuntime, getCurrentRoute: () => navigation.getCurrentRoute() };
}
