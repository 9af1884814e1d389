import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';
import { useColors } from '@/packages/lib/use-colors';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { playImpactHaptic } from '@/packages/platform/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const buttonVariants = cva(
  'max-w-full flex-row items-center justify-center gap-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-primary-tint',
        ghost: '',
        destructive: 'bg-danger-tint',
      },
      size: {
        regular: 'min-h-[52px] rounded-2xl px-5 py-2',
        compact: 'min-h-11 rounded-[22px] px-4 py-1',
      },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'primary',
  ghost: 'primary',
  destructive: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const colorToken = isDisabled ? 'muted' : CONTENT_COLORS[variant];
  const color = useColors()[colorToken];
  const isCompactWidth = useIsCompactWidth();

  function handlePress(): void {
    if (variant === 'primary') playImpactHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={mergeClasses(
        buttonVariants({ variant, size }),
        isDisabled && variant !== 'ghost' && 'bg-track',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && !isCompactWidth && <Icon name={icon} color={colorToken} />}
      <Text
        variant={size === 'regular' ? 'subheading' : 'label'}
        maxFontSizeMultiplier={2}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
