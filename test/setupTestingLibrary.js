const { configure } = require('@testing-library/react-native');

// The first render of a screen loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Whole-app tests receive real HTTP replies, which update the screen at times that no `act` call
// can enclose. The tests wait for the result with `findBy` and `waitFor` instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
