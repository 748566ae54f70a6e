import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { Icon } from '@/ui/Icon';
import { FadeIn } from '@/ui/FadeIn';
import { Text } from '@/ui/Text';

/** Returns "up 3 places", or an empty string for no movement. */
export function useMovementText(movement: number): string {
  const { t } = useTranslation();
  if (movement === 0) return '';
  return t(movement > 0 ? 'ranking.gained' : 'ranking.lost', { count: Math.abs(movement) });
}

/** Ranks gained or lost. It slides in from the direction that the player came from. */
export function Movement({ movement }: { movement: number }) {
  const { formatNumber } = useFormat();
  const label = useMovementText(movement);
  if (movement === 0) return null;
  const color = movement > 0 ? 'success' : 'danger';
  return (
    <FadeIn offsetY={Math.sign(movement) * 8}>
      <View accessible role="img" aria-label={label} style={styles.row}>
        <Icon name={movement > 0 ? 'arrow-up' : 'arrow-down'} size={12} color={color} />
        <Text variant="smallNumber" color={color}>
          {formatNumber(Math.abs(movement))}
        </Text>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
