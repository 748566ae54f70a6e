import { StyleSheet } from 'react-native';
import { Text } from '../Text';

const APP_NAME = 'Dossard';

export function Wordmark({ size }: { size: 'small' | 'large' }) {
  return (
    <Text role="heading" variant="figure" allowFontScaling={false} style={[styles.capitals, styles[size]]}>
      {APP_NAME}
    </Text>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase' },
  small: { fontSize: 18, lineHeight: 24, letterSpacing: 5 },
  large: { fontSize: 36, lineHeight: 44, letterSpacing: 8 },
});
