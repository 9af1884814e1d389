import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '@/packages/lib/use-colors';

import { Icon, type IconName } from './icon';

const iconButtonVariants = cva(
  'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
  {
    variants: {
      variant: { tinted: 'bg-primary-tint', ghost: '', overlay: 'bg-background/90' },
      isDisabled: { true: 'opacity-40' },
    },
    defaultVariants: { variant: 'tinted' },
  },
);

interface IconButtonProps extends VariantProps<typeof iconButtonVariants> {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  isDisabled,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={iconButtonVariants({ variant, isDisabled })}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color={isDisabled ? 'muted' : 'primary'} />
      )}
    </Pressable>
  );
}
