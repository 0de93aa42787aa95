import { checkSourcePaths } from './exportedBundle';

const checkPaths = (sourcePaths) => () =>
  checkSourcePaths({ platform: 'ios', bytecodeSize: 1, assetSize: 1, sourcePaths });

test('rejects a bundle with a file from dev/', () => {
  expect(checkPaths(['App.tsx', 'dev/device/fakeClock.ts'])).toThrow('dev/device/fakeClock.ts');
});

test('rejects a source map whose paths are not relative to the project', () => {
  expect(checkPaths(['home/app/App.tsx'])).toThrow('does not list App.tsx');
});

test('accepts a dev directory inside a package', () => {
  expect(checkPaths(['App.tsx', 'node_modules/expo/src/dev/tools.ts'])).not.toThrow();
});
