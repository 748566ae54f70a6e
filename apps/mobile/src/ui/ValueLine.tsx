import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface ValueLineProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** One line of a breakdown: a label, and its value on the right. */
export function ValueLine({ label, value, color, isTotal }: ValueLineProps) {
  return (
    <Row accessible>
      <Text variant={isTotal ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant="number" color={color}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
