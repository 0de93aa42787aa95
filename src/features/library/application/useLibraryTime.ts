import { useEffect, useReducer } from 'react';

import { useAppStatus, useDevice } from '../../../core/device/DeviceContext';
import { type LocalDateTime, toLocalDateTime } from '../domain/openingHours';

const MINUTE_MS = 60_000;

/** Returns the time in `timeZone`, updated each minute and on return to the foreground. */
export function useLibraryTime(timeZone: string): LocalDateTime {
  const { clock } = useDevice();
  const appStatus = useAppStatus();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => clock.startTimer(countTick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS)),
    [clock, tickCount, appStatus],
  );

  return toLocalDateTime(clock.now(), timeZone);
}
