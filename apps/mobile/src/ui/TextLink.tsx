import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="link" onPress={() => onPress()}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
