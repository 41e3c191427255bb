import { useEffect, useEffectEvent } from 'react';

const closeHandlers = new Set<() => void>();

/** Call it before a navigation that starts outside the app, which an open sheet would cover. */
export function closeAllSheets(): void {
  closeHandlers.forEach((closeSheet) => closeSheet());
}

export function useCloseAllHandler(visible: boolean, onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!visible) return undefined;
    const handler = (): void => closeSheet();
    closeHandlers.add(handler);
    return () => void closeHandlers.delete(handler);
  }, [visible]);
}
