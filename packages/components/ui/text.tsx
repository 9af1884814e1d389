import { cva, type VariantProps } from 'class-variance-authority';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

const textVariants = cva('min-w-0 text-foreground', {
  variants: {
    variant: {
      title: 'text-[32px] font-bold leading-[38px] tracking-[-0.6px]',
      heading: 'text-[22px] font-bold leading-[28px]',
      subheading: 'text-[17px] font-semibold leading-[22px]',
      body: 'text-[15px] leading-[22px]',
      label: 'text-[15px] font-semibold leading-[20px]',
      caption: 'text-[13px] leading-[18px] text-muted',
      footnote: 'text-[11px] leading-[14px] text-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

/** A sentence that starts with an Arabic or Hebrew name would otherwise run right to left. */
const BASE_STYLE = { writingDirection: 'ltr' } as const;

/** As with the system's own text styles, larger text grows less. */
const MAX_FONT_SCALES = {
  title: 1.6,
  heading: 1.7,
  subheading: 1.8,
  body: 2,
  label: 2,
  caption: 2,
  footnote: 2,
};

/** The long-vowel mark and the small kana, which must not start a Japanese line. */
const NON_STARTER_PATTERN = /[ーぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ]/g;
const WORD_JOINER = '\u2060';

/** React Native has no prop for strict Japanese line breaking, so the text itself forbids a break. */
function joinNonStarters(node: ReactNode): ReactNode {
  if (typeof node === 'string') return node.replace(NON_STARTER_PATTERN, `${WORD_JOINER}$&`);
  return Array.isArray(node) ? Children.map<ReactNode, ReactNode>(node, joinNonStarters) : node;
}

type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, className, style, children, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={mergeClasses(textVariants({ variant }), className)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant ?? 'body']}
      lineBreakStrategyIOS="hangul-word"
      style={[BASE_STYLE, style]}
      {...props}
    >
      {joinNonStarters(children)}
    </NativeText>
  );
}
