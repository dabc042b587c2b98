import { readAmount, type AmountReading } from '@hk-life-q/rules';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type AmountFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  read?: (text: string) => AmountReading;
};

export function AmountField<Values extends FieldValues>({
  read = readAmount,
  ...props
}: AmountFieldProps<Values>) {
  const { t } = useTranslation();

  function findFault(text: string): string | undefined {
    const { problem } = read(text);
    // An empty field is only not filled in yet.
    return problem && problem !== 'empty'
      ? t(`calculators.problems.${problem}`)
      : undefined;
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      validate={findFault}
      {...props}
    />
  );
}
