import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="mt-2 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
