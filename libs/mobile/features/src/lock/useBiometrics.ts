import { useLockState, useRuntime, useTranslation, type BiometryKind } from '@liasse/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

export interface BiometricsControls {
  /** Null when the phone has no enrolled sensor. */
  kind: BiometryKind | null;
  /** "Face ID", "Touch ID" or "biometrics", for use inside a sentence. */
  name: string;
  isEnabled: boolean;
  /** Resolves with false when the user does not pass the system prompt. */
  setEnabled: (isEnabled: boolean) => Promise<boolean>;
  unlockApp: () => Promise<void>;
}

export function useBiometrics(): BiometricsControls {
  const { t } = useTranslation();
  const { lock, services } = useRuntime();
  const { isBiometricsEnabled } = useLockState();
  const { data: kind = null } = useQuery({
    queryKey: ['biometryKind'],
    queryFn: () => services.biometrics.getKind(),
    networkMode: 'always',
    staleTime: 0,
  });
  const prompt = useMemo(
    () => ({ message: t('lock.biometrics.prompt'), cancelLabel: t('common.cancel') }),
    [t],
  );

  async function setEnabled(isEnabled: boolean): Promise<boolean> {
    if (isEnabled) return lock.enableBiometrics(prompt).catch(() => false);
    await lock.disableBiometrics();
    return true;
  }

  return {
    kind,
    name: t(`lock.biometrics.${kind ?? 'generic'}`),
    isEnabled: isBiometricsEnabled && kind !== null,
    setEnabled,
    unlockApp: useCallback(() => lock.unlockWithBiometrics(prompt), [lock, prompt]),
  };
}
