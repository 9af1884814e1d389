import type { WidgetService } from '@/packages/platform/widgets/widget-service';
import type { WidgetSummary } from '@/packages/platform/widgets/widget-summary';

export class FakeWidgetService implements WidgetService {
  summary: WidgetSummary | null = null;

  async saveSummary(summary: WidgetSummary): Promise<void> {
    this.summary = summary;
  }

  async clearSummary(): Promise<void> {
    this.summary = null;
  }
}
