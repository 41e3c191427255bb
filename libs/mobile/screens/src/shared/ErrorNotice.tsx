import { useErrorMessage } from '@liasse/core';
import { Notice } from '@liasse/ui';
import type { ReactElement } from 'react';

/** Explains a failed mutation, beside the button that retries it. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
