import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type SetIsOnTop = (isOnTop: boolean) => void;
/** Adds a sheet to the host's stack and returns the function that removes it. */
type RegisterSheet = (setIsOnTop: SetIsOnTop) => () => void;

const RegisterSheetContext = createContext<RegisterSheet | undefined>(undefined);

/**
 * Draws its descendants' sheets above `children`; a later sibling, such as a lock screen, covers
 * them. Sheet content sees only the React contexts provided above its nearest host.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<SetIsOnTop[]>([]);
  const registerSheet = useCallback<RegisterSheet>((setIsOnTop) => {
    setStack((setters) => [...setters, setIsOnTop]);
    return () => setStack((setters) => setters.filter((setter) => setter !== setIsOnTop));
  }, []);

  // A context would make React traverse every mounted screen each time a sheet opens or closes.
  useLayoutEffect(() => {
    const notifyTopSheet = stack.at(-1);
    notifyTopSheet?.(true);
    return () => notifyTopSheet?.(false);
  }, [stack]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <View collapsable={false} style={styles.fill}>
        <Portal.Host>
          <View collapsable={false} aria-hidden={stack.length > 0} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
      </View>
    </RegisterSheetContext>
  );
}

/** Keeps the calling sheet on its host's stack while `visible`; returns whether it is on top. */
export function useSheetStack(visible: boolean): boolean {
  const [isOnTop, setIsOnTop] = useState(false);
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => (visible ? registerSheet?.(setIsOnTop) : undefined), [visible, registerSheet]);
  return isOnTop;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
