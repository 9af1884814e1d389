import { locateOnRoute, measureRoute, planRoute } from './route';

describe('planRoute', () => {
  it('goes straight to a nearby row', () => {
    expect(planRoute({ x: 20, y: 50 }, { x: -30, y: 70 }, 0)).toEqual([
      { x: 20, y: 50 },
      { x: -30, y: 70 },
    ]);
  });

  it('follows the main path to a distant row', () => {
    expect(planRoute({ x: 20, y: 50 }, { x: -30, y: 150 }, 16)).toEqual([
      { x: 20, y: 50 },
      { x: 16, y: 50 },
      { x: 16, y: 150 },
      { x: -30, y: 150 },
    ]);
  });

  it('walks only the last area of a trip across many', () => {
    expect(measureRoute(planRoute({ x: 20, y: 50 }, { x: 0, y: 5000 }, 0))).toBe(192);
  });
});

describe('locateOnRoute', () => {
  const route = [
    { x: 10, y: 0 },
    { x: 0, y: 0 },
    { x: 0, y: 0 },
    { x: 0, y: 40 },
  ];

  it.each([
    [50, { x: 10, y: 0 }],
    [45, { x: 5, y: 0, direction: -1 }],
    [10, { x: 0, y: 30 }],
    [0, { x: 0, y: 40 }],
  ])('with %i pixels remaining is at %j', (remainingDistance, expected) => {
    expect(locateOnRoute(route, remainingDistance)).toMatchObject(expected);
  });
});
