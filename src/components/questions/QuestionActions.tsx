import type { Question } from '@hk-life-q/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetyButton } from '@/components/safety/SafetyButton';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SERVER_URL } from '@/device/build-settings';
import { shareLink } from '@/device/share';
import { useWithdrawal } from '@/hooks/questions/use-question-actions';
import { showToast } from '@/lib/ui/toast';

type QuestionActionsProps = { question: Question };

/** What anyone may do with the question, for the screen's header. */
export function ReaderActions({ question }: QuestionActionsProps) {
  const { t } = useTranslation();
  const { id, title, visibility } = question;

  function share(): void {
    shareLink({ url: `${SERVER_URL}/links/questions/${id}`, title }).then(
      outcome => outcome === 'copied' && showToast(t('questions.linkCopied')),
      () => showToast(t('states.failed'), { kind: 'error' }),
    );
  }

  return (
    <View className="flex-row gap-1">
      {visibility === 'public' && (
        <IconButton icon={Share} label={t('questions.share')} onPress={share} />
      )}
      <SafetyButton
        targetType="question"
        record={question}
        author={question.asker}
      />
    </View>
  );
}

export function AskerActions({ question }: QuestionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withdraw, isPending } = useWithdrawal(question.id);
  const { can } = question;
  if (!can.edit && !can.withdraw) {
    return null;
  }
  return (
    <View className="-my-2 -ml-3 flex-row flex-wrap">
      {can.edit && (
        <Button
          variant="ghost"
          size="sm"
          icon={Pencil}
          label={t('common.screens.editQuestion')}
          onPress={() =>
            navigation.navigate('EditQuestion', { questionId: question.id })
          }
        />
      )}
      {can.withdraw && (
        <Button
          variant="quiet"
          size="sm"
          icon={Undo2}
          label={t('questions.withdraw.action')}
          pending={isPending}
          onPress={withdraw}
        />
      )}
    </View>
  );
}
