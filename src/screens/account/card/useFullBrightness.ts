import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createSerialQueue } from '../../../core/createSerialQueue';
import { useAppStatus, useDevice } from '../../../core/device/DeviceContext';
import { logError } from '../../../core/logError';

/** Keeps the screen at full brightness while the calling screen is in front, and then restores it. */
export function useFullBrightness(): void {
  const { brightness } = useDevice();
  const isActive = useAppStatus() === 'active';
  const isInFront = useIsFocused() && isActive;
  // An overlapping call would take the full brightness for the value to restore.
  const [enqueue] = useState(createSerialQueue);

  useEffect(() => {
    if (!isInFront) {
      return undefined;
    }
    const maximization = enqueue(() => brightness.maximize()).catch(
      logError('maximize brightness'),
    );
    return () => {
      enqueue(async () => (await maximization)?.()).catch(logError('restore brightness'));
    };
  }, [brightness, enqueue, isInFront]);
}
