import type { Question } from '@hk-life-q/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDates } from '@/lib/i18n/dates';
import { cn } from '@/lib/ui/cn';

const STEPS = ['submittedAt', 'answeredAt', 'resolvedAt'] as const;

type TrackProps = { reached: string | null | undefined };

/** Half of the line between two steps. There is none before the first or after the last. */
function Track({ reached }: TrackProps) {
  return (
    <View
      className={cn(
        'h-0.5 flex-1',
        reached !== undefined && (reached ? 'bg-primary' : 'bg-border'),
      )}
    />
  );
}

type StatusLineProps = { question: Question };

/** When the question was asked, first answered and resolved. */
export function StatusLine({ question }: StatusLineProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const moments = STEPS.map(step => question[step]);
  return (
    <View
      role="list"
      aria-label={t('questions.progress.title')}
      className="flex-row"
    >
      {STEPS.map((step, index) => {
        const moment = question[step];
        return (
          <View key={step} accessible role="listitem" className="flex-1">
            <View className="mb-1 flex-row items-center">
              <Track reached={index > 0 ? moment : undefined} />
              <View
                className={cn(
                  'h-[18px] w-[18px] items-center justify-center rounded-full border-2',
                  moment ? 'border-primary bg-primary' : 'border-border',
                )}
              >
                {moment && (
                  <Icon as={Check} size={12} color="primary-foreground" />
                )}
              </View>
              <Track reached={moments[index + 1]} />
            </View>
            <Text
              variant="caption"
              color={moment ? 'foreground' : undefined}
              className="px-1 text-center font-semibold"
            >
              {t(`questions.progress.${step}`)}
            </Text>
            <Text variant="caption" className="px-1 text-center">
              {moment ? dates.relative(moment) : t('questions.progress.notYet')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
