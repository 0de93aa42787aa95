import { useEffect, useState } from 'react';

import { useAppStatus, useDevice } from '../../../core/device/DeviceContext';
import { type LocalDateTime, toLocalDateTime } from '../domain/openingHours';

const MINUTE_MS = 60_000;

/** Returns the time in `timeZone`, updated each minute and on return to the foreground. */
export function useLibraryTime(timeZone: string): LocalDateTime {
  const { clock } = useDevice();
  const appStatus = useAppStatus();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const nextMinute = (Math.floor(now.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
    return clock.startTimer(
      () => setNow(clock.now()),
      Math.max(0, nextMinute - clock.now().getTime()),
    );
  }, [clock, now, appStatus]);

  return toLocalDateTime(now, timeZone);
}
