import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';

type FormErrorProps<Values extends FieldValues> = { control: Control<Values> };

/** The failure of a whole form, such as "Offline, try again". */
export function FormError<Values extends FieldValues>({
  control,
}: FormErrorProps<Values>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner kind="error" message={message} /> : null;
}
