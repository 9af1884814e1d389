import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';

const INITIAL_ROW_COUNT = 5;
/** 30 days can hold hundreds of projects, too many to mount at once. */
const PAGE_ROW_COUNT = 20;

interface BreakdownCardProps<Row> {
  title: string;
  /** Shown above the rows. */
  chart?: ReactNode;
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
}

/** Lists the first rows, and further ones on request. Renders nothing when there is none. */
export function BreakdownCard<Row>({
  title,
  chart,
  rows,
  renderRow,
}: BreakdownCardProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageRowCount = Math.min(rows.length - rowCount, PAGE_ROW_COUNT);
  const hasNextPage = nextPageRowCount > 0;

  if (rows.length === 0) return null;
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {chart}
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > INITIAL_ROW_COUNT && (
        <Button
          variant="ghost"
          size="compact"
          className="-mb-3 -mt-1"
          label={
            hasNextPage
              ? t('activity.showMore', { count: nextPageRowCount })
              : t('activity.showFewer')
          }
          onPress={() => setRowCount(hasNextPage ? rowCount + PAGE_ROW_COUNT : INITIAL_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
