import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FormField } from '@/packages/components/ui/form-field';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { mergeClasses } from '@/packages/lib/class-names';

import { CODE_LENGTH, parseCodeInput } from './sign-in-code';

/** iOS sends no touches to a view with an opacity of 0.01 or less. */
const INVISIBLE_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeFieldProps {
  code: string;
  errorMessage: string | undefined;
  onChange: (code: string) => void;
}

/** One cell per digit. An invisible input covers them, so autofill and paste work as usual. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField label={t('auth.codeLabel')} errorMessage={errorMessage}>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClasses(
                'h-14 flex-1 items-center justify-center rounded-xl border-2 border-border bg-surface',
                index === code.length && 'border-primary',
                errorMessage && 'border-danger',
              )}
            >
              <PixelText size="large">{code.charAt(index)}</PixelText>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.codeLabel')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          className="absolute h-full w-full"
          style={INVISIBLE_STYLE}
        />
      </View>
    </FormField>
  );
}
