import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Text } from '@/ui/Text';

/** Says, under a list, how its figures are counted. */
export function Footnote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.page, paddingTop: spacing.sm } });
