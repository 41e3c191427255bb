import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
