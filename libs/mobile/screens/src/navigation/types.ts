import type { WriteOperation } from '@liasse/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { DocumentsParams, DocumentsTabParams } from '../documents/routes';
import type { HomeParams, HomeTabParams } from '../home/routes';
import type { IntakeParams } from '../intake/routes';
import type { LockParams } from '../lock/routes';
import type { OrganizationsParams } from '../organizations/routes';
import type { ProceduresParams, ProceduresTabParams } from '../procedures/routes';
import type { RemindersParams, RemindersTabParams } from '../reminders/routes';
import type { SettingsParams } from '../settings/routes';
import type { SharesParams, SharesTabParams } from '../shares/routes';

export type TabParams = {
  Home: HomeTabParams;
  Documents: DocumentsTabParams;
  Procedures: ProceduresTabParams;
  Reminders: RemindersTabParams;
  Shares: SharesTabParams;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & HomeParams &
  DocumentsParams &
  IntakeParams &
  ProceduresParams &
  RemindersParams &
  SharesParams &
  OrganizationsParams &
  SettingsParams &
  LockParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootParams>
>;

/** What one area adds to the signed-in app. */
export interface Area<Params> {
  /** Pushed on the root stack. None is a native modal, which iOS would draw above the lock. */
  screens: { [Name in keyof Params & keyof RootParams]: ComponentType<ScreenProps<Name>> };
  /** Every operation that the area enqueues, so that stored writes resume after a restart. */
  writes: WriteOperation[];
  /** Mounted from the first unlock until sign-out, once navigation is ready. */
  Background?: ComponentType;
}

/** Works in screens, sheets and `Background` components. Only screens can `push` or `replace`. */
export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation() as NativeStackNavigationProp<RootParams>;
}
