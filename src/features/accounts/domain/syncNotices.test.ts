import { buildAccount, buildOverview, buildSection } from '../../../../test/accountBuilders';
import { getLastSyncAt, getSectionAvailability, listSyncNotices } from './syncNotices';

const failure = { kind: 'request', message: 'Nicht erreichbar.' } as const;

test('gives cards with the same failure one notice', () => {
  const overviews = ['a', 'b'].map((id) =>
    buildOverview({}, { account: buildAccount({ id }), failures: { loans: failure } }),
  );

  expect(listSyncNotices(overviews, 'loans')).toMatchObject([
    { accounts: [{ id: 'a' }, { id: 'b' }] },
  ]);
});

test('gives each card that needs a password its own notice', () => {
  const signInProblem = { kind: 'rejected', message: 'Falsch.' } as const;
  const overviews = ['a', 'b'].map((id) =>
    buildOverview({}, { account: buildAccount({ id, signInProblem }) }),
  );

  expect(listSyncNotices(overviews, 'loans')).toHaveLength(2);
});

test('does not report a failure of the fees above the loans', () => {
  expect(listSyncNotices([buildOverview({}, { failures: { fees: failure } })], 'loans')).toEqual(
    [],
  );
});

test('dates the household by its oldest data', () => {
  const times = ['2027-03-01T09:00:00.000Z', '2027-02-27T09:00:00.000Z'];
  const overviews = times.map((time) => buildOverview({ loans: buildSection([], time) }));

  expect(getLastSyncAt(overviews, 'loans')).toBe('2027-02-27T09:00:00.000Z');
});

test('does not count a section as loaded while one card lacks it', () => {
  const overviews = [buildOverview({ loans: buildSection([]) }), buildOverview({})];

  expect(getSectionAvailability(overviews, 'loans')).toBe('unavailable');
});
