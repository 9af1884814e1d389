import type { ReactNode } from 'react';
import { Platform, type TextProps } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export function TerminalText({ className, ...props }: TextProps): ReactNode {
  return (
    <Text
      className={mergeClasses('text-sm leading-[22px] text-on-terminal', className)}
      style={MONOSPACE_STYLE}
      {...props}
    />
  );
}
