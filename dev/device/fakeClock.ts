import type { Clock } from '../../src/core/device/deviceServices';

export interface FakeClock extends Clock {
  /** Moves the time forward and runs the timers that become due, in order. */
  advance(durationMs: number): void;
  advanceTo(time: Date | string): void;
}

interface Timer {
  dueMs: number;
  callback: () => void;
}

export function createFakeClock(startTime: Date | string): FakeClock {
  const timers = new Set<Timer>();
  let nowMs = new Date(startTime).getTime();

  function findDueTimer(endMs: number): Timer | undefined {
    return [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  function advanceToMs(endMs: number): void {
    for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
      timers.delete(timer);
      nowMs = timer.dueMs;
      timer.callback();
    }
    nowMs = endMs;
  }

  return {
    now: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (durationMs) => advanceToMs(nowMs + durationMs),
    advanceTo: (time) => advanceToMs(new Date(time).getTime()),
  };
}
