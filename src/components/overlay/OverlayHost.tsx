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

import { hideToast } from '../feedback/toast';
import { useAnnouncement } from '../feedback/useAnnouncement';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** Hides `children` from screen readers while a sheet or dialog is open; Paper's portal does not. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      {/* A collapsable view would be created and removed with `aria-hidden`, which detaches the native screens. */}
      <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.fill}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

/** While `isVisible`, hides the screens from screen readers and announces the overlay's `title`. */
export function useOverlayRegistration(isVisible: boolean, title: string): void {
  useAnnouncement(isVisible ? title : undefined);
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    if (!isVisible || !setOverlayCount) {
      return undefined;
    }
    // An earlier toast would cover the overlay's lower edge, where a sheet shows its fee.
    hideToast();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
