import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotBuiltScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Hammer}
        title={t('common.notBuilt.title')}
        hint={t('common.notBuilt.hint')}
      />
    </Screen>
  );
}
