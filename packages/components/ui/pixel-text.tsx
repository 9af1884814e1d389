import { cva, type VariantProps } from 'class-variance-authority';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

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

const JAPANESE_PATTERN = /[\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/;

function containsJapanese(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && JAPANESE_PATTERN.test(child),
  );
}

type PixelTextProps = TextProps & VariantProps<typeof pixelTextVariants>;

/** Text in the pixel font, for figures and share cards. */
export function PixelText({ size, className, style, ...props }: PixelTextProps): ReactNode {
  const { language } = useTranslation().i18n;
  // The bold face has no kana or kanji. In Japanese, a large figure matches those that have a unit.
  const isRegular = containsJapanese(props.children) || (language === 'ja' && size !== 'small');

  return (
    <Text
      className={mergeClasses(pixelTextVariants({ size }), className)}
      style={[{ fontFamily: isRegular ? 'Galmuri11' : 'Galmuri11-Bold' }, style]}
      // The display size already exceeds body text at 200%.
      maxFontSizeMultiplier={size === 'display' ? 1 : 1.5}
      {...props}
    />
  );
}
