import { motion } from '@liasse/design-tokens';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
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
  // Portals that mount in the same commit as their host are stacked in reverse order.
  const isAfterFirstCommit = useDeferredValue(true, false);
  const visible = props.visible && isAfterFirstCommit;
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) {
    setIsMounted(true);
  }

  // A KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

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
