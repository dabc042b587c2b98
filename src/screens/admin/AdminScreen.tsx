import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import ScanText from 'lucide-react-native/icons/scan-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { adminsOnly } from '@/components/admin/admins-only';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation/routes';

const PARTS = [
  { name: 'AdminReports', icon: Flag, tone: 'red' },
  { name: 'AdminUsers', icon: Users, tone: 'blue' },
  { name: 'AdminHidden', icon: EyeOff, tone: 'indigo' },
  { name: 'AdminArticles', icon: BookOpen, tone: 'teal' },
  { name: 'AdminTerms', icon: ScanText, tone: 'amber' },
  { name: 'AdminLog', icon: ScrollText, tone: 'neutral' },
] as const;

function Console({ navigation }: ScreenProps<'Admin'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <RowGroup>
        {PARTS.map(({ name, icon, tone }) => (
          <LinkRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`admin.parts.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export const AdminScreen = adminsOnly(Console);
