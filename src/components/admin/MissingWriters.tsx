import { CATEGORIES } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CategoryChip } from '@/components/ui/category-chip';
import { Text } from '@/components/ui/text';
import { useWriterCoverage } from '@/hooks/ask/use-writer-coverage';

/** The categories in which a question would wait for ever. */
export function MissingWriters() {
  const { t } = useTranslation();
  const coverage = useWriterCoverage();
  const uncovered = CATEGORIES.filter(category => coverage?.[category] === 0);
  return (
    uncovered.length > 0 && (
      <Card>
        <Text variant="strong">{t('admin.noWriters')}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {uncovered.map(category => (
            <CategoryChip key={category} category={category} />
          ))}
        </View>
        <Text variant="muted">{t('admin.noWritersHint')}</Text>
      </Card>
    )
  );
}
