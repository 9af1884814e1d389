import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';

import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import { addDays, listDates } from '@/packages/lib/calendar-dates';
import { registerAndroidWidget } from '@/packages/platform/widgets/android-widget-service';
import { selectEntry } from '@/packages/platform/widgets/widget-summary';

import { renderSummaryWidget } from './android/summary-widget';
import { buildWidgetSummary } from './build-widget-summary';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

/** What the app saves on a Monday with 95 minutes, the fourth day of a streak. */
const SUMMARY = buildWidgetSummary(
  {
    slime: { color: 0, sproutLevel: 2 },
    entries: listDates(MONDAY, addDays(MONDAY, 14)).map((entryDate) => ({
      date: entryDate,
      streak: entryDate <= TUESDAY ? 4 : 0,
      days: listDates(addDays(entryDate, -6), entryDate).map((date) => ({
        date,
        minutes: { '2027-01-08': 19, '2027-01-09': 19, '2027-01-10': 19, [MONDAY]: 95 }[date] ?? 0,
      })),
    })),
  },
  'en',
);

describe('a summary saved on Monday', () => {
  it('has Monday’s figures on Monday', () => {
    expect(selectEntry(SUMMARY, MONDAY)).toMatchObject({
      todayShortText: '1:35',
      inlineText: '1h 35m today',
      accessibilityLabel: 'Today: 1h 35m. Last 7 days: 2h 32m. Streak: 4 days.',
    });
  });

  it('has 0 minutes today, 95 on Monday’s bar and the same streak on Tuesday', () => {
    const entry = selectEntry(SUMMARY, TUESDAY);

    expect(entry).toMatchObject({ todayText: '0m', streakText: '4 days' });
    expect(entry.days.slice(-3)).toEqual([
      { weekdayLabel: 'S', minutes: 19, fraction: 0.2 },
      { weekdayLabel: 'M', minutes: 95, fraction: 1 },
      { weekdayLabel: 'T', minutes: 0, fraction: 0 },
    ]);
  });

  it('has Monday’s figures after a flight west into Sunday', () => {
    expect(selectEntry(SUMMARY, '2027-01-10').date).toBe(MONDAY);
  });

  it('has no null in its JSON, which Swift would fail to decode', () => {
    expect(JSON.stringify(SUMMARY)).not.toContain('null');
  });
});

describe('the Android widget', () => {
  function listTexts(element) {
    if (!element) return [];
    if (Array.isArray(element)) return element.flatMap(listTexts);
    return element.type === TextWidget
      ? [element.props.text]
      : listTexts(element.type(element.props));
  }

  async function saveOnMonday(phoneLocale = 'en') {
    jest.setSystemTime(new Date(`${MONDAY}T23:00`));
    const widgets = registerAndroidWidget(new InMemoryStorage(), (summary, size) =>
      renderSummaryWidget(summary, size, phoneLocale),
    );
    await widgets.saveSummary(SUMMARY);
    return widgets;
  }

  /** Draws the widget as Android does with the app closed. */
  async function drawWidget(localTime, width = 340) {
    jest.setSystemTime(new Date(localTime));
    const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
    const renderWidget = jest.fn();
    await handleTask({ widgetInfo: { width, height: 170 }, renderWidget });
    return listTexts(renderWidget.mock.lastCall[0].light).join('|');
  }

  it('moves on to Tuesday with the app closed', async () => {
    await saveOnMonday();

    expect(await drawWidget(`${TUESDAY}T08:00`)).toBe(
      'Today|0m|Last 7 days|2h 32m|W|T|F|S|S|M|T|4 days',
    );
  });

  it('leaves out the week’s total when it is narrow', async () => {
    await saveOnMonday();

    expect(await drawWidget(`${MONDAY}T23:30`, 160)).toBe('Today|1h 35m|T|W|T|F|S|S|M|4 days');
  });

  it('shows the empty state, with no weekday, beyond the last entry', async () => {
    await saveOnMonday();

    expect(await drawWidget('2027-03-03T08:00')).toBe('A quiet week. Code to grow your garden.');
  });

  it('redraws at sign-out, in the phone’s language', async () => {
    const widgets = await saveOnMonday('ko');
    requestWidgetUpdate.mockClear();

    await widgets.clearSummary();

    expect(requestWidgetUpdate).toHaveBeenCalledWith(
      expect.objectContaining({ widgetName: 'Summary' }),
    );
    expect(await drawWidget(`${MONDAY}T23:30`)).toBe('Mossbit에 로그인하면 기록이 보여요');
  });
});
