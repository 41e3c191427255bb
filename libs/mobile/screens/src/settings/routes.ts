import { receiptWrite, updateAccountWrite } from '@liasse/features';
import type { Area } from '../navigation/types';
import { ActivityScreen } from './ActivityScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsBackground } from './SettingsBackground';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Activity: undefined;
  ChangePassword: undefined;
};

export const settingsArea: Area<SettingsParams> = {
  screens: {
    Settings: SettingsScreen,
    Activity: ActivityScreen,
    ChangePassword: ChangePasswordScreen,
  },
  writes: [receiptWrite, updateAccountWrite],
  Background: SettingsBackground,
};
