import { useTranslation } from 'react-i18next';
import type { RiderPlacing } from '@/api/schema.generated';
import { type ColorName, createThemedStyles, radius } from '@/theme';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useRiderText } from './useRiderText';

const LAST_EMPHASIZED_POSITION = 10;

function getPositionColor(position: number | null): ColorName {
  if (position === 1) return 'textOnAccent';
  return position !== null && position <= LAST_EMPHASIZED_POSITION ? 'textPrimary' : 'textSecondary';
}

/** A rider's latest positions in columns, oldest first. A win is on yellow. */
export function RecentForm({ placings }: { placings: RiderPlacing[] }) {
  const { t } = useTranslation();
  const { formatPlacing } = useRiderText();
  const styles = useStyles();
  const label = t('statistics.form.lastResults', { results: placings.map(formatPlacing).join(', ') });
  return (
    <Row role="img" aria-label={label} style={styles.row}>
      {placings.map((placing, index) => (
        <Text
          key={index}
          variant="smallNumber"
          align="center"
          color={getPositionColor(placing.position)}
          style={[styles.position, placing.position === 1 && styles.win]}
        >
          {formatPlacing(placing)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2 },
  position: { minWidth: 24, borderRadius: radius.control },
  win: { backgroundColor: colors.accent },
}));
