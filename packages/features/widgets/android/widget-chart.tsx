import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetDay } from '@/packages/platform/widgets/widget-summary';
import type { ColorToken } from '@/theme.config';

import type { WidgetColors } from './widget-colors';

const LABEL_HEIGHT = 16;
const MIN_BAR_HEIGHT = 4;

function getBarColor({ minutes }: WidgetDay, isToday: boolean): ColorToken {
  if (minutes === 0) return 'border';
  return isToday ? 'success-fill' : 'success-subtle';
}

interface WidgetChartProps {
  days: WidgetDay[];
  height: number;
  colors: WidgetColors;
}

export function WidgetChart({ days, height, colors }: WidgetChartProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height, flexDirection: 'row', flexGap: 4 }}>
      {days.map((day, index) => {
        const isToday = index === days.length - 1;
        return (
          <FlexWidget
            key={index}
            style={{ flex: 1, width: 0, height, alignItems: 'center', justifyContent: 'flex-end' }}
          >
            <FlexWidget
              style={{
                width: 'match_parent',
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  Math.round(day.fraction * (height - LABEL_HEIGHT)),
                ),
                borderRadius: 3,
                backgroundColor: colors[getBarColor(day, isToday)],
              }}
            />
            <TextWidget
              text={day.weekdayLabel}
              allowFontScaling={false}
              style={{
                height: LABEL_HEIGHT,
                fontSize: 11,
                fontWeight: isToday ? 'bold' : 'normal',
                color: isToday ? colors.foreground : colors.muted,
              }}
            />
          </FlexWidget>
        );
      })}
    </FlexWidget>
  );
}
