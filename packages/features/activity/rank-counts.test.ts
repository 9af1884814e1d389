import { rankCounts } from './rank-counts';

it('sorts by descending count, with each fraction of the sum', () => {
  expect(rankCounts({ Go: 10, Rust: 30 })).toEqual([
    { name: 'Rust', count: 30, fraction: 0.75 },
    { name: 'Go', count: 10, fraction: 0.25 },
  ]);
});

it('puts the entry for all other projects last', () => {
  expect(rankCounts({ '': 90, shop: 10 }).map(({ name }) => name)).toEqual(['shop', '']);
});

it('leaves out zero counts', () => {
  expect(rankCounts({ shop: 0 })).toEqual([]);
});
