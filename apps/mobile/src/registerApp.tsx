import type { PlatformServices } from '@liasse/core';
import { App } from '@liasse/screens';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

/** Must match the module name in MainActivity.kt and SceneDelegate.swift. */
const ROOT_COMPONENT_NAME = 'Liasse';

export function registerApp(services: PlatformServices): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
