import { useState } from 'react';

export type Chosen<Item> = {
  item?: Item;
  isOpen: boolean;
  choose: (item: Item) => void;
  close: () => void;
};

/** What a sheet is about. It outlasts the closing, so that the sheet is not blank as it slides away. */
export function useChosen<Item>(): Chosen<Item> {
  const [state, setState] = useState<{ item?: Item; isOpen: boolean }>({
    isOpen: false,
  });
  return {
    ...state,
    choose: item => setState({ item, isOpen: true }),
    close: () => setState(({ item }) => ({ item, isOpen: false })),
  };
}
