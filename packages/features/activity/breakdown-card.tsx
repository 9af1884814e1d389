import type { ReactNode } from 'react';

import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';

interface BreakdownCardProps {
  title: string;
  children: ReactNode;
}

export function BreakdownCard({ title, children }: BreakdownCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} className="gap-2.5">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Card>
  );
}
