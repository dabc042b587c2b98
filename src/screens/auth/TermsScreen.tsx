import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function TermsScreen() {
  const { t } = useTranslation();
  const parts = [
    t('terms.use', { returnObjects: true }),
    t('terms.privacy', { returnObjects: true }),
  ];
  return (
    <Screen className="gap-8">
      {parts.map(({ title, ...sections }) => (
        // A keyboard can scroll the page only once something in it has the focus.
        <View key={title} tabIndex={0} className="gap-4">
          <Text variant="title">{title}</Text>
          {Object.values(sections).map(({ heading, body }) => (
            <View key={heading} className="gap-1">
              <Text variant="heading" aria-level={3}>
                {heading}
              </Text>
              <Text>{body}</Text>
            </View>
          ))}
        </View>
      ))}
    </Screen>
  );
}
