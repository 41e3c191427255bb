import type { ViewProps } from 'react-native';

export interface ProgressProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  accessibilityLabel: string;
}

/** Returns 0 for NaN, which a ratio of two zero counts produces. */
export function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}

export function getProgressAccessibility({
  progress,
  accessibilityLabel,
}: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
