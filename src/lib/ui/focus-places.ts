import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

import { moveFocusTo, moveFocusToScreen } from './screen-focus';

/** Time for a list to draw the place. Any later, it would take the focus from the next task. */
const WAIT_MS = 2000;

const useWanted = create<{ place?: string }>(() => ({}));
let waiting: ReturnType<typeof setTimeout> | undefined;

function stopWaiting(): void {
  clearTimeout(waiting);
  useWanted.setState({ place: undefined });
}

/** For a press that removes or disables its own control: the focus goes on to this place once it is drawn. */
export function sendFocusTo(place: string): void {
  clearTimeout(waiting);
  useWanted.setState({ place });
  waiting = setTimeout(() => {
    stopWaiting();
    moveFocusToScreen();
  }, WAIT_MS);
}

/** A ref that makes its view a place for `sendFocusTo`. Named, since a list recycles its views. */
export function useFocusPlace(name: string): RefObject<View | null> {
  const view = useRef<View>(null);
  const screen = use(NavigationContext);
  const isWanted = useWanted(({ place }) => place === name);
  useEffect(() => {
    // A covered screen may show the same record.
    if (isWanted && view.current && screen?.isFocused() !== false) {
      stopWaiting();
      moveFocusTo(view.current);
    }
  }, [isWanted, screen]);
  return view;
}
