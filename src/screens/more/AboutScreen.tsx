import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenStates } from '@/components/states/ScreenStates';
import { Disclaimer } from '@/components/ui/disclaimer';
import { LinkRow, Row, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { copyText } from '@/device/clipboard';
import { useAbout } from '@/hooks/auth/use-about';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/ui/toast';

import { version } from '../../../package.json';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const query = useAbout();

  async function copy(address: string): Promise<void> {
    await copyText(address);
    showToast(t('account.copied'));
  }

  return (
    <Screen>
      <View className="gap-1">
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="caption">{t('account.version', { version })}</Text>
        <Text className="pt-2">{t('account.about')}</Text>
      </View>
      <Section title={t('account.operator')}>
        <ScreenStates
          query={query}
          compact
          skeleton={<Skeleton className="h-20" />}
        >
          {({ contactEmail }) => (
            <RowGroup>
              <Row
                icon={Mail}
                label={contactEmail}
                hint={t('account.contactHint')}
                onPress={() => copy(contactEmail)}
              />
            </RowGroup>
          )}
        </ScreenStates>
      </Section>
      <RowGroup>
        <LinkRow
          label={t('common.screens.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          label={t('account.ownData')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Disclaimer />
    </Screen>
  );
}
