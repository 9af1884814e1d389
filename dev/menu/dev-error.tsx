import type { ReactNode } from 'react';

import { Banner } from '@/packages/components/ui/banner';

export function DevError({ error }: { error: Error | null }): ReactNode {
  return error && <Banner tone="danger" icon="alert-circle-outline" message={error.message} />;
}
