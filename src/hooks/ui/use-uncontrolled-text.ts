import { useLayoutEffect, useRef, useState } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { TextInput } from 'react-native';

/** What an input mounts with. A new generation is a new input. */
type Seed = { generation: number; text: string; focused?: boolean };

type UncontrolledText = {
  seed: Seed;
  attach: (input: TextInput | null) => void;
  noteTyped: (text: string) => void;
};

/** Makes an uncontrolled input follow text that the form set, and leaves typing alone. */
export function useUncontrolledText(
  formText: string,
  register: RefCallBack,
): UncontrolledText {
  const input = useRef<TextInput | null>(null);
  const shownText = useRef(formText);
  const [seed, setSeed] = useState<Seed>({ generation: 0, text: formText });

  useLayoutEffect(() => {
    if (formText === shownText.current) {
      return;
    }
    shownText.current = formText;
    if (formText === '') {
      // In place, so the keyboard stays up between two messages.
      input.current?.clear();
      return;
    }
    const focused = input.current?.isFocused() ?? false;
    setSeed(({ generation }) => ({
      generation: generation + 1,
      text: formText,
      focused,
    }));
  }, [formText]);

  // After every render, since a reset makes the form forget what to focus.
  useLayoutEffect(() => {
    register({ focus: () => input.current?.focus() });
  });

  return {
    seed,
    attach: node => {
      input.current = node;
    },
    noteTyped: text => {
      shownText.current = text;
    },
  };
}
