import type { ReactNode } from 'react';

import { useFormatters } from '@/packages/lib/formatters';

import { Chip } from './ui/chip';

/** A signed difference in coding time. A decrease is neutral, since resting has no penalty. */
export function DurationChange({ minutes }: { minutes: number }): ReactNode {
  const { formatDuration } = useFormatters();
  const duration = formatDuration(Math.abs(minutes));

  if (minutes > 0) return <Chip tone="success" icon="trending-up" label={`+${duration}`} />;
  if (minutes < 0) return <Chip icon="trending-down" label={`−${duration}`} />;
  return <Chip label={`±${duration}`} />;
}
