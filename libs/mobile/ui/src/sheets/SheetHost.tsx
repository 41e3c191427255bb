import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Adds a sheet to the host's stack and returns the function that removes it. */
type RegisterSheet = (sheetId: string) => () => void;

const RegisterSheetContext = createContext<RegisterSheet | undefined>(undefined);
const TopSheetIdContext = createContext<string | undefined>(undefined);

/**
 * Draws its descendants' sheets above `children`; a later sibling, such as a lock screen, covers
 * them. Sheet content sees only the React contexts provided above its nearest host.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback<RegisterSheet>((sheetId) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>
        <View collapsable={false} style={styles.fill}>
          <Portal.Host>
            <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.fill}>
              {children}
            </View>
          </Portal.Host>
        </View>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

/** Keeps the calling sheet on its host's stack while `visible`; returns whether it is on top. */
export function useSheetStack(visible: boolean): boolean {
  const sheetId = useId();
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(
    () => (visible ? registerSheet?.(sheetId) : undefined),
    [visible, registerSheet, sheetId],
  );
  return useContext(TopSheetIdContext) === sheetId;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
