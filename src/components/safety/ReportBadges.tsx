import type { Report } from '@hk-life-q/contract';
import { URGENT_REASONS, type ReportReason } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useDates } from '@/lib/i18n/dates';

const STATUS_TONES = {
  open: 'amber',
  actioned: 'green',
  dismissed: 'neutral',
} as const;

type ReportBadgesProps = { report: Report & { reasons?: ReportReason[] } };

export function ReportBadges({ report }: ReportBadgesProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { targetType, status, createdAt, reason, reasons = [reason] } = report;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="grow">
          {t(`safety.targets.${targetType}`)}
        </Text>
        <Text variant="caption">{dates.relative(createdAt)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          label={t(`safety.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
        {reasons.map(given => (
          <Badge
            key={given}
            label={t(`safety.reasons.${given}`)}
            tone={URGENT_REASONS.includes(given) ? 'red' : 'neutral'}
          />
        ))}
      </View>
    </View>
  );
}
