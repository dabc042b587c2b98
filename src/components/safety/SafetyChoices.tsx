import { isAdmin } from '@hk-life-q/rules';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { LinkRow, RowGroup } from '@/components/ui/rows';
import { useMe } from '@/hooks/auth/use-me';
import type { SafetyStep, SafetyTarget } from '@/stores/safety-store';

type SafetyChoicesProps = {
  target: SafetyTarget;
  onChoose: (step: SafetyStep) => void;
};

export function SafetyChoices({
  target: { targetType, record, author },
  onChoose,
}: SafetyChoicesProps) {
  const { t } = useTranslation();
  const me = useMe();
  const act = record.visibility === 'hidden' ? 'restore' : 'hide';
  return (
    <RowGroup>
      {record.can.report && (
        <LinkRow
          icon={Flag}
          tone="orange"
          label={t('safety.report')}
          onPress={() => onChoose('report')}
        />
      )}
      {author.id !== me?.id && (
        <LinkRow
          icon={Ban}
          destructive
          label={t('safety.blockNamed', { name: author.displayName })}
          onPress={() => onChoose('block')}
        />
      )}
      {isAdmin(me) && targetType !== 'user' && (
        <LinkRow
          icon={act === 'restore' ? Eye : EyeOff}
          tone="indigo"
          label={t(`admin.acts.${act}`)}
          onPress={() => onChoose(act)}
        />
      )}
    </RowGroup>
  );
}
