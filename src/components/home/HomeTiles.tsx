import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { useUnreadCount } from '@/hooks/inbox/use-inbox';

import { HomeTile } from './HomeTile';

export function HomeTiles() {
  const { navigate } = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View className="flex-row flex-wrap gap-3">
      <HomeTile
        name="ask"
        icon={PenLine}
        tone="orange"
        onPress={() => navigate('Ask')}
      />
      <HomeTile
        name="encyclopedia"
        icon={BookOpen}
        tone="teal"
        onPress={() => navigate('Tabs', { screen: 'Encyclopedia' })}
      />
      <HomeTile
        name="search"
        icon={Search}
        tone="blue"
        onPress={() => navigate('Search')}
      />
      <HomeTile
        name="chat"
        icon={MessagesSquare}
        tone="pink"
        onPress={() =>
          navigate('Tabs', {
            screen: 'Community',
            params: { section: 'rooms' },
          })
        }
      />
      <HomeTile
        name="inbox"
        icon={Inbox}
        tone="purple"
        badge={unreadCount}
        onPress={() => navigate('Inbox')}
      />
      <HomeTile
        name="calculators"
        icon={Calculator}
        tone="amber"
        onPress={() => navigate('Calculators')}
      />
    </View>
  );
}
