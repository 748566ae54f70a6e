import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing, useColors } from '@/theme';

/** Room kept under a focused field for its error and its button. */
const KEYBOARD_CLEARANCE = 120;
/** The same room when the button is in a footer. */
const FOOTER_CLEARANCE = 56;

/** The height of the screen's footer, which covers that much content when it rises with the keyboard. */
export const FooterHeightContext = createContext(0);

type RefreshHandler = () => Promise<unknown>;

/** The indicator shows for a pull only, not for a background refetch. */
function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: { onRefresh?: RefreshHandler; children: ReactNode }) {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={Math.max(KEYBOARD_CLEARANCE, footerHeight + FOOTER_CLEARANCE)}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export type ListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
};

export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList otherwise keeps a surviving row in place when a filter changes the data.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
