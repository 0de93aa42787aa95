import { useEffect, useState } from 'react';

import { useDevice } from './DeviceContext';

/** Returns the last `value` that stayed unchanged for `delayMs`, or undefined before the first. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const { clock } = useDevice();
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  useEffect(
    () => clock.startTimer(() => setDebouncedValue(value), delayMs),
    [clock, value, delayMs],
  );
  return debouncedValue;
}
