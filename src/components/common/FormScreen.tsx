import { type PropsWithChildren, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPreparingFiles } from '@/components/files/useFilePicker';
import { ActionBar } from '@/ui/ActionBar';
import { FormScrollView } from '@/ui/form/FormScrollView';
import { SubmitButton, type SubmitProps } from '@/ui/form/SubmitButton';
import { spacing } from '@/ui/theme';

import { DiscardGuard } from './DiscardGuard';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps, SubmitProps<Values, Output> {
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** A form with its action pinned above the keyboard. Leaving with unsaved changes asks first, except from `onSubmit`. */
export function FormScreen<Values extends FieldValues, Output>(
  props: PropsWithChildren<FormScreenProps<Values, Output>>,
) {
  const { form, onSubmit, submitLabel, isSubmitDisabled, children, ...screenProps } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  // A picked file becomes a value of the form only after its conversion, so an earlier submission would omit it.
  const isPreparingFiles = useIsPreparingFiles();

  return (
    <Screen offlineText={t('common.offlineForm')} {...screenProps}>
      <FormScrollView bottomOffset={barHeight + spacing.xl}>{children}</FormScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>
          <SubmitButton
            form={form}
            onSubmit={onSubmit}
            label={submitLabel}
            disabled={isSubmitDisabled || isPreparingFiles}
          />
        </ActionBar>
      </KeyboardStickyView>
      <DiscardGuard isActive={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
