import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { showErrorOnForm } from '@/lib/api';

import { useUnsentText } from './use-unsent-text';

export type Composer<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  isSending: boolean;
  submit: () => Promise<void>;
};

/** A form whose text stays on the device until `send` succeeds, and which shows why if it does not. */
export function useComposer<Values extends FieldValues, Result>(
  name: string,
  defaultValues: DefaultValues<Values>,
  send: (id: string, values: Values) => Promise<Result>,
  onSent?: (result: Result) => void,
): Composer<Values> {
  const form = useForm<Values>({ defaultValues });
  const { isSubmitting } = useFormState({ control: form.control });
  const unsent = useUnsentText(name, form);
  return {
    form,
    isSending: isSubmitting,
    submit: form.handleSubmit(values =>
      unsent
        .send(id => send(id, values))
        .then(onSent, error => showErrorOnForm(error, form)),
    ),
  };
}
