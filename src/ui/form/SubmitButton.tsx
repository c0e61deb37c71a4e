import { useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { getErrorText } from '@/i18n/errors';

import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { playErrorHaptic } from '../feedback';

export interface SubmitProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** A rejection is shown above the button, and the form keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
}

/** Returns a function that validates and submits `form`, and ignores calls while a submission runs. */
export function useSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
}: SubmitProps<Values, Output>): () => void {
  const isRunning = useRef(false);
  const submitValues = async (values: Output) => {
    try {
      await onSubmit(values);
    } catch (error) {
      playErrorHaptic();
      form.setError('root', { message: getErrorText(error) });
    }
  };
  return () => {
    if (isRunning.current) return;
    isRunning.current = true;
    const submitForm = form.handleSubmit(submitValues, playErrorHaptic);
    void submitForm().finally(() => (isRunning.current = false));
  };
}

export function SubmitButton<Values extends FieldValues, Output>(
  props: SubmitProps<Values, Output> & Omit<ButtonProps, 'onPress'>,
) {
  const { form, onSubmit, ...buttonProps } = props;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const submitForm = useSubmit({ form, onSubmit });
  return (
    <>
      {errors.root?.message ? <Banner tone="error" text={errors.root.message} /> : null}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
