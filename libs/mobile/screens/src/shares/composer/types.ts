import type { ShareFormValues } from '@liasse/features';
import type { Control } from 'react-hook-form';

export interface ShareFieldsProps {
  control: Control<ShareFormValues, unknown, ShareFormValues>;
}
