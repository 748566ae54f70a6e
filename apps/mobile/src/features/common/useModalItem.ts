import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a sheet or a dialog about one item of a list. The item stays set while it closes. */
export function useModalItem<Item>() {
  const [{ item, isOpen, openCount }, setState] = useState<{
    item?: Item;
    isOpen: boolean;
    openCount: number;
  }>({ isOpen: false, openCount: 0 });
  return {
    item,
    isOpen,
    /** Differs for each opening, so that the content starts afresh. */
    contentKey: openCount,
    openModal: (openedItem: Item) =>
      setState((state) => ({ item: openedItem, isOpen: true, openCount: state.openCount + 1 })),
    closeModal() {
      Keyboard.dismiss();
      setState((state) => ({ ...state, isOpen: false }));
    },
  };
}

export type ModalItem<Item> = ReturnType<typeof useModalItem<Item>>;
