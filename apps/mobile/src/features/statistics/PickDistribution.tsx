import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SelectionCount } from '@/api/schema.generated';
import { useFormat } from '@/i18n/useFormat';
import { createThemedStyles, MIN_TOUCH_SIZE } from '@/theme';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { openRider } from './navigation';

interface DistributionBarProps {
  entry: SelectionCount;
  maxCount: number;
  isOwn: boolean;
  raceId: string;
}

function DistributionBar({ entry: { selection, pickCount }, maxCount, isOwn, raceId }: DistributionBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const label = [selection.name, t('statistics.pickCount', { count: pickCount }), isOwn && t('pick.yourPick')]
    .filter(Boolean)
    .join(', ');
  // Equally wide counts give every bar the same scale.
  const paddedCount = formatNumber(pickCount).padStart(formatNumber(maxCount).length, '\u00a0');
  const content = (
    <Row gap="md" style={styles.row}>
      <Text variant={isOwn ? 'captionStrong' : 'caption'} numberOfLines={2} style={styles.name}>
        {selection.shortName}
      </Text>
      <Column fill>
        <View style={[styles.bar, isOwn && styles.ownBar, { width: `${(100 * pickCount) / maxCount}%` }]} />
      </Column>
      <Text variant="number">{paddedCount}</Text>
    </Row>
  );
  if (selection.kind === 'team') {
    return (
      <View accessible role="group" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => openRider(selection.id, raceId)}>
      {content}
    </Touchable>
  );
}

interface PickDistributionProps {
  entries: SelectionCount[];
  ownSelectionId?: string;
  raceId: string;
}

/** One bar per rider or team, with the page margin. A rider's bar opens their statistics. */
export function PickDistribution({ entries, ownSelectionId, raceId }: PickDistributionProps) {
  const maxCount = Math.max(...entries.map(({ pickCount }) => pickCount));
  return (
    <Column inset>
      {entries.map((entry) => (
        <DistributionBar
          key={entry.selection.id}
          entry={entry}
          maxCount={maxCount}
          isOwn={entry.selection.id === ownSelectionId}
          raceId={raceId}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE },
  name: { width: '30%' },
  bar: { height: 12, minWidth: 2, backgroundColor: colors.border },
  ownBar: { backgroundColor: colors.accent },
}));
