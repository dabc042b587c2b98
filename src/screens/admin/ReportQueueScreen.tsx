import { REPORT_STATUSES, type ReportStatus } from '@hk-life-q/rules';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { adminsOnly } from '@/components/admin/admins-only';
import { ReportBadges } from '@/components/safety/ReportBadges';
import { PagedList } from '@/components/states/PagedList';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FixedScreen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { useReportQueue } from '@/hooks/admin/use-console';
import type { ScreenProps } from '@/lib/navigation/routes';

function ReportQueue({ navigation }: ScreenProps<'AdminReports'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const [isUrgent, setUrgent] = useState(false);
  const query = useReportQueue({ status, urgent: String(isUrgent) });

  const header = (
    <View className="gap-1 px-4 pt-2">
      <SegmentedTabs
        options={REPORT_STATUSES.map(value => ({
          value,
          label: t(`safety.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <View className="flex-row">
        <Chip
          icon={TriangleAlert}
          tone="red"
          label={t('admin.urgentOnly')}
          selected={isUrgent}
          onPress={() => setUrgent(!isUrgent)}
        />
      </View>
    </View>
  );
  return (
    <FixedScreen header={header}>
      <PagedList
        query={query}
        empty={{
          icon: ShieldCheck,
          title: t('admin.noReports'),
          hint: t('admin.noReportsHint'),
        }}
        renderItem={report => (
          <Card
            onPress={() =>
              navigation.navigate('AdminReport', { reportId: report.id })
            }
          >
            <ReportBadges report={report} />
            <Text numberOfLines={3}>
              {report.copy
                ? report.copy.title || report.copy.body || t('admin.mediaOnly')
                : t('admin.copyGone')}
            </Text>
            {report.reportCount > 1 && (
              <Text variant="caption">
                {t('admin.reportedTimes', { times: report.reportCount })}
              </Text>
            )}
          </Card>
        )}
      />
    </FixedScreen>
  );
}

export const ReportQueueScreen = adminsOnly(ReportQueue);
