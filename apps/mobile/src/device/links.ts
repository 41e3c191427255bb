import type { Links } from '@liasse/core';
import { Linking, Platform } from 'react-native';

export function createLinks(): Links {
  // getInitialURL keeps returning the launch URL, whose single-use token must be handled once.
  let reportedLaunchUrl: string | undefined;

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },

    openAppSettings: () => Linking.openSettings(),

    async composeSms(phoneNumber, text) {
      const recipient = phoneNumber.replace(/[^\d+]/g, '');
      const separator = Platform.OS === 'ios' ? '&' : '?';
      await Linking.openURL(`sms:${recipient}${separator}body=${encodeURIComponent(text)}`);
    },

    subscribe(listener) {
      let isSubscribed = true;
      void Linking.getInitialURL().then((url) => {
        if (!isSubscribed || !url || url === reportedLaunchUrl) return;
        reportedLaunchUrl = url;
        listener(url);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
