import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** Hides `children` from screen readers while a sheet or dialog is open; Paper's portal does not. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View aria-hidden={overlayCount > 0} style={styles.fill}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration(isVisible: boolean): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    if (!isVisible || !setOverlayCount) {
      return undefined;
    }
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
