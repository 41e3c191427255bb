import { useErrorMessage } from '@liasse/core';
import { getExceededLimit, useUpgrade } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';

/** Offers Premium for a plan limit and calls `retry` after the upgrade; flashes any other error. */
export function useRefusalHandler(): (error: unknown, retry: () => void) => void {
  const { showUpgrade } = useUpgrade();
  const getErrorMessage = useErrorMessage();

  return (error, retry) => {
    const limit = getExceededLimit(error);
    if (limit) showUpgrade({ limit, onUpgraded: retry });
    else showFlashMessage({ message: getErrorMessage(error), tone: 'error' });
  };
}
