import type { Clock } from './deviceServices';

export const systemClock: Clock = {
  now: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
