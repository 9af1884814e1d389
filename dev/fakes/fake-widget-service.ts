import type { WidgetService } from '@/packages/platform/widgets/widget-service';

export class FakeWidgetService implements WidgetService {
  summary: object | null = null;

  async clearSummary(): Promise<void> {
    this.summary = null;
  }
}
