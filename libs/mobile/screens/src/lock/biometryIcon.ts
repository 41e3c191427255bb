import type { BiometryKind } from '@liasse/core';
import type { IconName } from '@liasse/ui';

export function getBiometryIcon(kind: BiometryKind | null): IconName {
  return kind === 'face_id' ? 'scan-face' : 'fingerprint-pattern';
}
