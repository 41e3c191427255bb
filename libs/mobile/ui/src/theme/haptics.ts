import { createContext, useContext } from 'react';

export type HapticKind = 'selection' | 'success' | 'error';
export type PlayHaptic = (kind: HapticKind) => void;

export const HapticsContext = createContext<PlayHaptic | undefined>(undefined);

export function useHaptics(): PlayHaptic | undefined {
  return useContext(HapticsContext);
}
