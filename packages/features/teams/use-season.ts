import { useGarden } from '@/packages/api/queries/garden';
import type { Season } from '@/packages/api/types';

/** The garden's season, so that every scene shows the same one. */
export function useSeason(): Season {
  return useGarden().data?.season ?? 'spring';
}
