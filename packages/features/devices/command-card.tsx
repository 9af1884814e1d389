import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { PairingCommands } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { Sprite } from '@/packages/sprites/sprite';

import { getCommandFontSize } from './command-font-size';
import { TerminalText } from './terminal-text';

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 72;

export type Shell = keyof PairingCommands;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface CommandCardProps {
  shell: Shell;
  /** Ends with the pairing token. */
  command: string;
  remainingSeconds: number;
}

export function CommandCard({ shell, command, remainingSeconds }: CommandCardProps): ReactNode {
  const { t } = useTranslation();
  const tokenIndex = command.lastIndexOf(' ') + 1;
  const fontSize = getCommandFontSize(command, useWindowDimensions().width - HORIZONTAL_PADDING);

  return (
    <Card className="gap-2 bg-terminal">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" className="font-semibold text-on-terminal">
          {t(`devices.shells.${shell}`)}
        </Text>
        <Text
          variant="caption"
          className="text-on-terminal/70"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('devices.expiresIn', { time: formatCountdown(remainingSeconds) })}
        </Text>
      </View>
      <TerminalText selectable fontSize={fontSize}>
        {command.slice(0, tokenIndex)}
        <TerminalText fontSize={fontSize} className="font-bold text-terminal-accent">
          {command.slice(tokenIndex)}
        </TerminalText>
      </TerminalText>
    </Card>
  );
}

export function ExpiredCommandCard(): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('devices.expired'));

  return (
    <Card accessible className="items-center gap-0.5 bg-terminal py-6">
      <Sprite name="glyph/clock" />
      <Text variant="label" className="mt-2 text-center text-on-terminal">
        {t('devices.expired')}
      </Text>
      <Text variant="caption" className="text-center text-on-terminal/70">
        {t('devices.expiredHint')}
      </Text>
    </Card>
  );
}
