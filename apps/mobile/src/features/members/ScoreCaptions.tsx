import { StyleSheet } from 'react-native';
import { useScoreLineText } from '@/features/result/useScoreLineText';
import { isLineUsed, type ScoreLine } from '@/game/scoreLines';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

/** The terms of a score, small enough for a list row. */
export function ScoreCaptions({ lines }: { lines: ScoreLine[] }) {
  const describeLine = useScoreLineText();
  return lines.filter(isLineUsed).map((line, index) => {
    const { label, value, color } = describeLine(line);
    return (
      <Row key={index} align="flex-start">
        <Text variant="caption" color={color} style={styles.label}>
          {label}
        </Text>
        <Text variant="smallNumber" color={color}>
          {value}
        </Text>
      </Row>
    );
  });
}

const styles = StyleSheet.create({ label: { flex: 1 } });
