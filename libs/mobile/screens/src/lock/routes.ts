import type { Area } from '../navigation/types';
import { ChangePinScreen } from './ChangePinScreen';

export type LockParams = {
  ChangePin: undefined;
};

export const lockArea: Area<LockParams> = {
  screens: { ChangePin: ChangePinScreen },
  writes: [],
};
