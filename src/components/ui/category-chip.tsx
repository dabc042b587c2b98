import type { Category } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';

import { CATEGORY_LOOK } from '@/lib/theme/category-look';

import { Badge } from './badge';

type CategoryChipProps = { category: Category };

export function CategoryChip({ category }: CategoryChipProps) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`categories.short.${category}`)}
      {...CATEGORY_LOOK[category]}
    />
  );
}
