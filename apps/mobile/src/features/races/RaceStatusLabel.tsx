import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Race } from '@/api/schema.generated';
import { createThemedStyles } from '@/theme';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

const STATUS_COLORS = { live: 'danger', upcoming: 'accentText', finished: 'textSecondary' } as const;

export function RaceStatusLabel({ status }: Pick<Race, 'status'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs">
      {status === 'live' && <View style={styles.liveDot} />}
      <Text variant="label" color={STATUS_COLORS[status]}>
        {t(`races.statuses.${status}`)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  liveDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.danger },
}));
