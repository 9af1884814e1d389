import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/packages/lib/use-announcement';

import { Text } from './text';

interface FormFieldProps {
  label: string;
  errorMessage: string | undefined;
  /** The input. */
  children: ReactNode;
}

export function FormField({ label, errorMessage, children }: FormFieldProps): ReactNode {
  useAnnouncement(errorMessage);

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" className="text-danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
