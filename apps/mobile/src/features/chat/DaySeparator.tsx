import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRelativeDay } from '@/game/chatRows';
import { useFormat } from '@/i18n/useFormat';
import { useServerClock } from '@/stores/serverClock';
import { spacing } from '@/theme';
import { Column, Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

function useDayLabel(time: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const relativeDay = useServerClock((now) => getRelativeDay(time, now));
  if (relativeDay === 'today' || relativeDay === 'yesterday') return t(`chat.${relativeDay}`);
  return formatDate(time, relativeDay === 'thisYear' ? 'weekdayDayMonth' : 'dayMonthYear');
}

export function DaySeparator({ time }: { time: string }) {
  const line = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <Row inset gap="md" style={styles.separator}>
      {line}
      <Text role="heading" variant="label" color="textSecondary">
        {useDayLabel(time)}
      </Text>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({ separator: { paddingTop: spacing.page } });
