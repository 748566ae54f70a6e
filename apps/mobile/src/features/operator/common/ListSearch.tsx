import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column } from '@/ui/Layout';
import { SearchField } from '@/ui/TextField';

/** The search field above a screen's list. */
export function ListSearch(props: ComponentProps<typeof SearchField>) {
  return (
    <Column inset style={styles.search}>
      <SearchField {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
