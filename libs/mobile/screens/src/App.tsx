import type { PlatformServices } from '@liasse/core';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return <Text>Liasse {services.appVersion}</Text>;
}
