import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { AccountRows } from '@/components/auth/AccountRows';
import { SignOutRows } from '@/components/auth/SignOutRows';
import { InboxButton } from '@/components/inbox/InboxButton';
import { TabHeader } from '@/components/shell/TabHeader';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { TabProps } from '@/lib/navigation/routes';

export function MoreScreen({ navigation }: TabProps<'More'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.more')} actions={<InboxButton />} />
      }
    >
      <AccountRows />
      <RowGroup>
        <LinkRow
          icon={Ban}
          tone="orange"
          label={t('common.screens.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <LinkRow
          icon={Flag}
          tone="pink"
          label={t('common.screens.myReports')}
          onPress={() => navigation.navigate('MyReports')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={Settings}
          tone="blue"
          label={t('common.screens.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
        <LinkRow
          icon={Bell}
          tone="purple"
          label={t('common.screens.notificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={ScrollText}
          tone="teal"
          label={t('common.screens.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon={Info}
          tone="green"
          label={t('common.screens.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <SignOutRows />
    </Screen>
  );
}
