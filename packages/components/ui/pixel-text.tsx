import { cva, type VariantProps } from 'class-variance-authority';
import { Children, type ReactNode } from 'react';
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

/** The bold face has no kana or kanji. The group makes `split` keep each match, at odd indexes. */
const JAPANESE_RUN_PATTERN = /([\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]+)/;

function applyJapaneseFace(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.split(JAPANESE_RUN_PATTERN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={{ fontFamily: 'Galmuri11' }}>
        {run}
      </Text>
    ),
  );
}

type PixelTextProps = TextProps & VariantProps<typeof pixelTextVariants>;

/** Text in the pixel font, for figures and share cards. */
export function PixelText({
  size,
  className,
  style,
  children,
  ...props
}: PixelTextProps): ReactNode {
  return (
    <Text
      className={mergeClasses(pixelTextVariants({ size }), className)}
      style={[{ fontFamily: 'Galmuri11-Bold' }, style]}
      // The display size already exceeds body text at 200%.
      maxFontSizeMultiplier={size === 'display' ? 1 : 1.5}
      {...props}
    >
      {Children.map(children, applyJapaneseFace)}
    </Text>
  );
}
