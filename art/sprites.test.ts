import { SPRITES } from '@/packages/sprites/generated';

it('has names that stay distinct as Android resources, which drop case and hyphens', () => {
  const resourceNames = Object.keys(SPRITES).map((name) => name.toLowerCase().replaceAll('-', ''));

  expect(resourceNames).toEqual([...new Set(resourceNames)]);
});
