import type { ColorName } from '@liasse/design-tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;
