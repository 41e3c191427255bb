import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell. A layout event can arrive after a search has removed its row, and FlashList
 * throws on that row's index, so only the handler of the mounted row is called.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const mountedHandler = useRef(onLayout);

  useLayoutEffect(() => {
    mountedHandler.current = onLayout;
    return () => {
      mountedHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => mountedHandler.current?.(event)} />;
}
