import { motion } from '@liasse/design-tokens';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { SheetOverlay } from './SheetOverlay';

export interface SheetBaseProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Names the handle, which screen readers use as the close button. */
  closeLabel: string;
}

export interface SheetProps extends SheetBaseProps {
  /** Stays under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the backdrop, the handle and Android's back button do not close the sheet. */
  dismissible?: boolean;
  /** When false, the sheet is full-height and `children` fill it, as for a `CardList`. */
  scroll?: boolean;
  /** Mounted only while the sheet is open, so state kept inside resets on each opening. */
  children?: ReactNode;
}

/**
 * `children` and `footer` are rendered at the nearest `SheetHost`, outside the screen's contexts:
 * call hooks such as `useNavigation`, `useRoute` or `useFormContext` in the screen, not in them.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible } = props;
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) {
    setIsMounted(true);
  }

  const isClosing = isMounted && !visible;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsMounted(false), motion.transition);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return isMounted ? (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  ) : null;
}
