import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/inbox/use-inbox';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      variant="outline"
      label={count > 0 ? t('inbox.bellUnread', { count }) : t('inbox.bell')}
      badge={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
