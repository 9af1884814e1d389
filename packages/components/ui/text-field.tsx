import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

import { FormField } from './form-field';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Shown when the form is submitted with the field empty. The server checks everything else. */
  requiredMessage: string;
  /** The server's reason for refusing the submitted value. Editing the value hides it. */
  errorMessage?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  requiredMessage,
  errorMessage,
  className,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState: { submitCount },
  } = useController({ control, name, rules: { required: requiredMessage } });
  const [submitCountAtEdit, setSubmitCountAtEdit] = useState<number>();
  const isEditedSinceSubmit = submitCountAtEdit === submitCount;
  const message = fieldState.error?.message ?? (isEditedSinceSubmit ? undefined : errorMessage);

  function handleChangeText(text: string): void {
    setSubmitCountAtEdit(submitCount);
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FormField label={label} errorMessage={message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        maxFontSizeMultiplier={1.6}
        className={mergeClasses(
          'min-h-[52px] rounded-2xl border-2 bg-surface px-4 py-2 text-[17px] text-foreground outline-none placeholder:text-muted',
          message ? 'border-danger' : 'border-border focus:border-primary',
          className,
        )}
        {...inputProps}
      />
    </FormField>
  );
}
