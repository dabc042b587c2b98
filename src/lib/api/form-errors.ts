import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, isRefusal } from './api-error';

/**
 * Puts each of the server's field messages beside its field. Whatever has no
 * field in this form, "offline" included, becomes `errors.root.message`.
 */
export function showErrorOnForm<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fields = Object.entries(isRefusal(error) ? error.fields : {});
  const placed = fields.filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  placed.forEach(([name, message], index) =>
    form.setError(
      name as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  if (placed.length === 0 || placed.length < fields.length) {
    form.setError('root', { type: 'server', message: describeError(error) });
  }
}
