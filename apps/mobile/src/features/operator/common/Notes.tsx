import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';

/** A Banner with the page margin. */
export function Note(props: ComponentProps<typeof Banner>) {
  return (
    <Column inset style={styles.note}>
      <Banner {...props} />
    </Column>
  );
}

export function Warning({ message }: { message: string }) {
  return <Note icon="alert-triangle" color="accentText" message={message} />;
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.sm } });
