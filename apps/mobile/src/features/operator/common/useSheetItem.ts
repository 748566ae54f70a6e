import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a sheet about one item of a list. The item stays set while the sheet slides away. */
export function useSheetItem<Item>() {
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
    openSheet: (openedItem: Item) =>
      setState((state) => ({ item: openedItem, isOpen: true, openCount: state.openCount + 1 })),
    closeSheet() {
      Keyboard.dismiss();
      setState((state) => ({ ...state, isOpen: false }));
    },
  };
}

export type SheetItem<Item> = ReturnType<typeof useSheetItem<Item>>;
