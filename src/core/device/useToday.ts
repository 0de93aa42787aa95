import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDate, type CalendarDate } from '../format/dates';
import { useDevice } from './DeviceContext';
import type { Unsubscribe } from './deviceServices';

/** The device's date. It changes at midnight, and on return to the foreground. */
export function useToday(): CalendarDate {
  const { clock, appState } = useDevice();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      function updateAndSchedule(): void {
        const now = clock.now();
        cancelTimer?.();
        cancelTimer = clock.startTimer(
          updateAndSchedule,
          startOfDay(addDays(now, 1)).getTime() - now.getTime(),
        );
        onChange();
      }
      updateAndSchedule();
      // Timers do not run while the app is suspended, and the time zone can change meanwhile.
      const unsubscribe = appState.subscribe(updateAndSchedule);
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    },
    [clock, appState],
  );

  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.now()));
}
