import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/packages/components/ui/text';

import { TerminalText } from './terminal-text';

const HOOK_PATH = '~/.mossbit/bin/mossbit';

/** A subcommand of the hook, under a sentence that says when to run it. */
export function HookCommand({ name }: { name: 'status' | 'uninstall' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="caption">{t(`devices.commandHints.${name}`)}</Text>
      <View className="rounded-xl bg-terminal px-3 py-2">
        <TerminalText selectable fontSize={13}>
          {`${HOOK_PATH} ${name}`}
        </TerminalText>
      </View>
    </View>
  );
}
