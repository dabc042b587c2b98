import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

type Header = { title?: string; right?: ReactNode };

/** Sets a stack screen's title, if one is given, and what stands at the end of its header. */
export function useHeader({ title, right }: Header): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      headerRight: () => right,
    });
  }, [navigation, title, right]);
}
