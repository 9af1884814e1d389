import type { ReactNode } from 'react';
import { Platform, type TextProps } from 'react-native';

import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';

const FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

interface TerminalTextProps extends TextProps {
  fontSize: number;
}

export function TerminalText({ fontSize, className, ...props }: TerminalTextProps): ReactNode {
  return (
    <Text
      className={mergeClasses('text-on-terminal', className)}
      style={{ fontFamily: FONT_FAMILY, fontSize }}
      {...props}
    />
  );
}
