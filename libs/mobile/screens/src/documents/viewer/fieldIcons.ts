import type { IconName } from '@liasse/ui';
import type { EditableField } from './viewerModel';

export const FIELD_ICONS = {
  title: 'pencil',
  docType: 'tag',
  issuedAt: 'calendar',
  expiresAt: 'calendar-clock',
  periodMonth: 'calendar-check',
  folder: 'folder',
  connectionId: 'building',
} satisfies Record<EditableField, IconName>;
