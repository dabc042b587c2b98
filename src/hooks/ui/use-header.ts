import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

type Header = { title?: string; right?: ReactNode };

/** Sets a stack screen's title, and what stands at the end of its header. */
export function useHeader({ title, right }: Header): void {
  const navigation = useNavigation();
  // Each call renders the whole navigator again, so none is made for nothing.
  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);
  useLayoutEffect(() => {
    if (!right) {
      return undefined;
    }
    navigation.setOptions({ headerRight: () => right });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, right]);
}
