import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction } from '~/hooks/useAction';
import { Body, Screen, type ScreenProps } from '../Screen';
import { Button, Failure, Text, type ButtonProps } from '../ui';
import { useQuestion } from '../useQuestion';

interface FormScreenProps<Typed extends FieldValues, Valid> extends Omit<ScreenProps, 'footer'> {
  form: UseFormReturn<Typed, unknown, Valid>;
  submit: Omit<ButtonProps, 'onPress'>;
  /** Saves, then leaves. If it throws, the form stays as typed and says why. */
  onSubmit(values: Valid): Promise<unknown>;
  /** Shown with a failure: another way forward. */
  fallback?: ReactNode;
  /** Rendered above the scroll view. */
  header?: ReactNode;
  /** For a form of a few taps, which is quicker to fill in again than to be asked about. */
  leavesFreely?: boolean;
}

export function FormScreen<Typed extends FieldValues, Valid>({
  form,
  submit,
  onSubmit,
  fallback,
  header,
  leavesFreely,
  children,
  ...screen
}: FormScreenProps<Typed, Valid>): ReactNode {
  const navigation = useNavigation();
  const [ask, question] = useQuestion();
  const { isDirty, errors } = useFormState({ control: form.control });
  const saving = useRef(false);

  const save = useAction(
    () =>
      form.handleSubmit(async values => {
        saving.current = true;
        await onSubmit(values).catch((error: unknown) => {
          saving.current = false;
          throw error;
        });
      })(),
    { inline: true },
  );

  usePreventRemove(isDirty && !leavesFreely, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saving.current) leave();
    else
      ask({
        title: 'Discard changes?',
        text: 'What you entered here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        onYes: leave,
      });
  });

  const footer = (
    <>
      <Failure text={save.failure} />
      {!!save.failure && fallback}
      {Object.keys(errors).length > 0 && (
        <Text variant='caption' className='text-center text-error'>
          Check what is marked above.
        </Text>
      )}
      <Button {...submit} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen {...screen} footer={footer}>
        {header}
        <Body>{children}</Body>
      </Screen>
      {question}
    </FormProvider>
  );
}
