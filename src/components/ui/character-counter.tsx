import type { TextLimit } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';

import { Text } from './text';

type CharacterCounterProps = {
  length: number;
  limit: TextLimit;
  /** Figures only, as an error beside it already says what is missing. */
  quiet?: boolean;
};

export function CharacterCounter({
  length,
  limit: { min, max },
  quiet = false,
}: CharacterCounterProps) {
  const { t } = useTranslation();
  const shortfall =
    length === 0
      ? t('common.counter.atLeast', { min })
      : t('common.counter.needed', { missing: min - length });
  return (
    <Text variant="caption" color={length > max ? 'red' : undefined}>
      {length < min && min > 1 && !quiet ? shortfall : `${length} / ${max}`}
    </Text>
  );
}
