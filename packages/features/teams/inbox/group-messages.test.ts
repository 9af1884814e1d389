import { groupMessages } from './group-messages';

const KUDOS = { kind: 'kudos', fromUserId: 'sam', teamId: 'team-0', at: '2027-04-28T12:00:00Z' };

it.each([
  ['an hour older', { at: '2027-04-28T11:00:00Z' }, [2]],
  ['over an hour older', { at: '2027-04-28T10:59:00Z' }, [1, 1]],
  ['from another sender', { fromUserId: 'noor' }, [1, 1]],
  ['from another team', { teamId: 'team-1' }, [1, 1]],
  ['of another kind', { kind: 'nudge' }, [1, 1]],
])('groups kudos with a message %s', (_difference, overrides, expectedCounts) => {
  const groups = groupMessages([KUDOS, { ...KUDOS, ...overrides }]);

  expect(groups.map(({ count }) => count)).toEqual(expectedCounts);
});
