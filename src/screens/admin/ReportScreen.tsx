import { REPORT_ACTIONS, type ReportAction } from '@hk-life-q/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { adminsOnly } from '@/components/admin/admins-only';
import { ReasonField } from '@/components/admin/ReasonField';
import { ReportView } from '@/components/admin/ReportView';
import { VisibilityForm } from '@/components/admin/VisibilityForm';
import { ScreenStates } from '@/components/states/ScreenStates';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useReport, useResolution } from '@/hooks/admin/use-console';
import type { ScreenProps } from '@/lib/navigation/routes';
import { confirm } from '@/lib/ui/confirm';

const LOOKS = {
  hide: 'primary',
  dismiss: 'secondary',
  disable: 'danger',
} as const;

function Report({ route, navigation }: ScreenProps<'AdminReport'>) {
  const { t } = useTranslation();
  const query = useReport(route.params.reportId);
  const resolution = useResolution(route.params.reportId);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const actions = REPORT_ACTIONS.filter(action => query.data?.can[action]);

  async function act(action: ReportAction, reason: string): Promise<void> {
    if (
      action !== 'disable' ||
      (await confirm({
        title: t('admin.disableTitle', {
          name: query.data?.author?.displayName,
        }),
        message: t('admin.disabledHint'),
        confirmLabel: t('admin.acts.disable'),
        destructive: true,
      }))
    ) {
      // Disabling hides nothing, so the screen stays and offers that next.
      const mayHideNext =
        action === 'disable' && query.data?.visibility === 'public';
      resolution.mutate(
        { action, reason },
        { onSuccess: () => mayHideNext || navigation.goBack() },
      );
    }
  }

  const footer = actions.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(action => (
        <Button
          key={action}
          size="sm"
          className="grow"
          variant={LOOKS[action]}
          label={t(`admin.acts.${action}`)}
          pending={
            resolution.isPending && resolution.variables.action === action
          }
          onPress={handleSubmit(({ reason }) => act(action, reason))}
        />
      ))}
    </View>
  );
  return (
    <Screen footer={footer}>
      <ScreenStates query={query}>
        {report => (
          <>
            <ReportView report={report} />
            {report.status !== 'open' &&
              report.visibility === 'public' &&
              report.targetType !== 'user' && (
                <Section title={t('admin.stillPublic')}>
                  <VisibilityForm
                    targetType={report.targetType}
                    targetId={report.targetId}
                    act="hide"
                    onDone={() => navigation.goBack()}
                  />
                </Section>
              )}
          </>
        )}
      </ScreenStates>
      {footer && <ReasonField control={control} />}
    </Screen>
  );
}

export const ReportScreen = adminsOnly(Report);
