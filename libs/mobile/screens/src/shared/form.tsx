import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation, type TranslationKey } from '@liasse/core';
import { TextField, type TextFieldProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type {
  Control,
  ControllerRenderProps,
  DefaultValues,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { DateField, type DateFieldProps } from './dateFields';

/** `schema`'s error messages are translation keys, such as `common.form.required`. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** Binds any control to a form value, with its error in the user's words. */
export function useFormField<Input extends FieldValues, Output>({
  control,
  name,
}: Binding<Input, Output>): ControllerRenderProps<Input> & { error?: string } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as TranslationKey | undefined;
  return { ...field, error: errorKey && t([errorKey, 'common.form.invalid']) };
}

type FormTextFieldProps<Input extends FieldValues, Output> = Binding<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Makes the return key "Next", which keeps the keyboard open. */
    onNext?: () => void;
  };

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? props.error}
    />
  );
}

export function FormEmailField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  const labels = {
    showLabel: t('common.form.showPassword'),
    hideLabel: t('common.form.hidePassword'),
  };
  return <FormTextField autoComplete="current-password" secure={labels} {...props} />;
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}
