import type { UniverseCode } from '@liasse/design-tokens';

import type { IconName } from './glyphs';

export const universeIcons = {
  finances: 'landmark',
  housing: 'house',
  telecoms: 'smartphone',
  taxes: 'receipt-euro',
  insurance: 'umbrella',
  energy: 'zap',
  transport: 'train-front',
  shopping: 'shopping-bag',
  health: 'heart-pulse',
  work: 'briefcase',
  other: 'shapes',
} as const satisfies Record<UniverseCode, IconName>;
