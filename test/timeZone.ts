import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, but only the original changes the time zone of `Date`.
const hostEnvironment = runInThisContext('process.env') as NodeJS.ProcessEnv;
const defaultTimeZone = hostEnvironment.TZ;

afterEach(() => {
  hostEnvironment.TZ = defaultTimeZone;
});

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}
