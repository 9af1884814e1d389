import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';
import { getPixelFontFamily } from '@/packages/lib/fonts';

const pixelTextVariants = cva('text-foreground', {
  variants: {
    size: {
      small: 'text-[12px] leading-[16px]',
      medium: 'text-[18px] leading-[24px]',
      large: 'text-[24px] leading-[30px]',
      display: 'text-[36px] leading-[44px]',
    },
  },
  defaultVariants: { size: 'medium' },
});

type PixelTextProps = TextProps & VariantProps<typeof pixelTextVariants>;

/** Text in the pixel font, for figures and share cards. */
export function PixelText({ size, className, style, ...props }: PixelTextProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Text
      className={mergeClasses(pixelTextVariants({ size }), className)}
      style={[{ fontFamily: getPixelFontFamily(i18n.language) }, style]}
      maxFontSizeMultiplier={1.5}
      {...props}
    />
  );
}
