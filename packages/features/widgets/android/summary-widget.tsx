// The library calls these components as plain functions, so they can use no hook or fragment.
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type WidgetRepresentation } from 'react-native-android-widget';

import type { Locale } from '@/packages/api/types';
import { getLocalDate } from '@/packages/lib/calendar-dates';
import { i18n } from '@/packages/lib/i18n';
import {
  selectEntry,
  type WidgetEntry,
  type WidgetSummary,
} from '@/packages/platform/widgets/widget-summary';
import type { Size, SpriteName } from '@/packages/sprites/sprite';

import { WidgetChart } from './widget-chart';
import { WIDGET_COLORS, type WidgetColors } from './widget-colors';
import { getSceneWidth, WidgetScene, WidgetSlime, WidgetSprite } from './widget-sprites';

const PADDING = 12;
const HEADER_HEIGHT = 48;
const FOOTER_HEIGHT = 22;
/** The scene is shown where it leaves this much width for the figures. */
const MIN_CONTENT_WIDTH = 170;
const DEFAULT_SLIME_LAYERS: SpriteName[] = [
  'slime/shadow',
  'slime/body-green',
  'slime/default-open',
  'slime/sprout-2',
];

interface Appearance {
  size: Size;
  colors: WidgetColors;
}

function hasScene({ width, height }: Size): boolean {
  return width - getSceneWidth(height) >= MIN_CONTENT_WIDTH;
}

interface FrameProps extends Appearance {
  label: string;
  slimeLayers: SpriteName[];
  children: (ReactElement | false)[];
}

function Frame({ size, colors, label, slimeLayers, children }: FrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        borderRadius: 20,
        overflow: 'hidden',
        backgroundColor: colors.background,
      }}
    >
      {hasScene(size) && <WidgetScene layers={slimeLayers} height={size.height} />}
      <FlexWidget
        style={{
          flex: 1,
          width: 0,
          height: 'match_parent',
          padding: PADDING,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        {children}
      </FlexWidget>
    </FlexWidget>
  );
}

function MessageWidget(props: Omit<FrameProps, 'children'>): ReactElement {
  return (
    <Frame {...props}>
      {!hasScene(props.size) && <WidgetSlime layers={props.slimeLayers} scale={2} />}
      <TextWidget
        text={props.label}
        maxLines={3}
        truncate="END"
        style={{
          marginTop: 4,
          fontSize: 13,
          fontWeight: '600',
          textAlign: 'center',
          color: props.colors.foreground,
        }}
      />
    </Frame>
  );
}

function Caption({ text, colors }: { text: string; colors: WidgetColors }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{ fontSize: 12, color: colors.muted }}
    />
  );
}

interface WeekWidgetProps extends Appearance {
  summary: WidgetSummary;
  entry: WidgetEntry;
}

function WeekWidget({ size, colors, summary, entry }: WeekWidgetProps): ReactElement {
  const { labels, slimeLayers } = summary;
  const rowStyle = { width: 'match_parent', flexDirection: 'row' } as const;
  const chartHeight = size.height - 2 * PADDING - HEADER_HEIGHT - FOOTER_HEIGHT;

  return (
    <Frame size={size} colors={colors} label={entry.accessibilityLabel} slimeLayers={slimeLayers}>
      <FlexWidget style={{ ...rowStyle, height: HEADER_HEIGHT }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <Caption text={labels.today} colors={colors} />
          <TextWidget
            text={entry.todayText}
            maxLines={1}
            style={{
              width: 'match_parent',
              height: 28,
              fontSize: 22,
              fontWeight: 'bold',
              adjustsFontSizeToFit: true,
              color: colors.foreground,
            }}
          />
        </FlexWidget>
        {hasScene(size) ? (
          <FlexWidget style={{ alignItems: 'flex-end' }}>
            <Caption text={labels.week} colors={colors} />
            <Caption text={entry.weekText} colors={colors} />
          </FlexWidget>
        ) : (
          <WidgetSlime layers={slimeLayers} scale={4 / 3} />
        )}
      </FlexWidget>
      <WidgetChart days={entry.days} height={chartHeight} colors={colors} />
      <FlexWidget
        style={{ ...rowStyle, height: FOOTER_HEIGHT, alignItems: 'flex-end', flexGap: 4 }}
      >
        <WidgetSprite name="glyph/flame" scale={1.5} />
        <Caption text={entry.streakText} colors={colors} />
      </FlexWidget>
    </Frame>
  );
}

interface SummaryWidgetProps extends Appearance {
  summary: WidgetSummary | null;
  phoneLocale: Locale;
}

function SummaryWidget({ summary, phoneLocale, ...appearance }: SummaryWidgetProps): ReactElement {
  if (!summary) {
    const label = i18n.t('widgets.signedOut', { lng: phoneLocale });
    return <MessageWidget {...appearance} label={label} slimeLayers={DEFAULT_SLIME_LAYERS} />;
  }
  const entry = selectEntry(summary, getLocalDate());
  if (entry.isEmpty) {
    return (
      <MessageWidget
        {...appearance}
        label={summary.labels.empty}
        slimeLayers={summary.slimeLayers}
      />
    );
  }
  return <WeekWidget {...appearance} summary={summary} entry={entry} />;
}

/** The Android home screen widget in both color schemes. `size` is in dp. */
export function renderSummaryWidget(
  summary: WidgetSummary | null,
  size: Size,
  phoneLocale: Locale,
): WidgetRepresentation {
  const props = { summary, size, phoneLocale };
  return {
    light: <SummaryWidget {...props} colors={WIDGET_COLORS.light} />,
    dark: <SummaryWidget {...props} colors={WIDGET_COLORS.dark} />,
  };
}
