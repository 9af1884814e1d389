import { ExtensionStorage } from '@bacons/apple-targets';

import { createAppleWidgetService } from './apple-widget-service';

jest.mock('@bacons/apple-targets');

const SUMMARY = { entries: [{ date: '2027-01-11', todayText: '1h 35m' }] };
const watch = { updateContext: jest.fn() };

beforeEach(() => jest.clearAllMocks());

it('sends the same JSON to the widgets and the watch', async () => {
  await createAppleWidgetService(watch).saveSummary(SUMMARY);

  expect(ExtensionStorage).toHaveBeenCalledWith('group.app.mossbit');
  expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith('summary', JSON.stringify(SUMMARY));
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
  expect(watch.updateContext).toHaveBeenCalledWith({ summary: JSON.stringify(SUMMARY) });
});

it('clears the widgets and the watch', async () => {
  await createAppleWidgetService(watch).clearSummary();

  expect(ExtensionStorage.prototype.remove).toHaveBeenCalledWith('summary');
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
  expect(watch.updateContext).toHaveBeenCalledWith({ summary: '' });
});
