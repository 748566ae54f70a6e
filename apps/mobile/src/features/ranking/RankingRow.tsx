import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingEntry } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Movement, useMovementText } from './Movement';

/** From this rank on, the number needs the avatar's room on a small phone. */
const FIRST_WIDE_RANK = 1000;
const MAX_FULL_SIZE_PSEUDO_LENGTH = 16;

interface RankingRowProps {
  entry: RankingEntry;
  leaderPoints: number;
  isOwn: boolean;
  onPress?: (entry: RankingEntry) => void;
}

export function RankingRow({ entry, leaderPoints, isOwn, onPress }: RankingRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal, formatSignedNumber } = useFormat();
  const { rank, totalPoints, movement } = entry;
  const movementText = useMovementText(movement);
  const name = isOwn ? t('common.you') : entry.pseudo;
  const isWideRank = rank !== null && rank >= FIRST_WIDE_RANK;
  const summary = t('ranking.entry', {
    rank: rank === null ? t('ranking.unranked') : formatOrdinal(rank),
    name,
    points: t('common.points', { count: totalPoints }),
  });

  return (
    <ListRow
      isHighlighted={isOwn}
      aria-label={[summary, movementText].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(entry))}
    >
      <Text variant={isWideRank ? 'smallNumber' : 'number'} style={styles.rank}>
        {rank === null ? '–' : formatNumber(rank)}
      </Text>
      {!isWideRank && <RemoteAvatar name={entry.pseudo} imagePath={entry.avatarUrl} />}
      <View style={styles.player}>
        <Text
          variant={name.length > MAX_FULL_SIZE_PSEUDO_LENGTH ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {name}
        </Text>
        <Movement movement={movement} />
      </View>
      {totalPoints > leaderPoints && (
        <Text variant="smallNumber" color="textSecondary">
          {formatSignedNumber(totalPoints - leaderPoints)}
        </Text>
      )}
      <Text variant="number" align="right" style={styles.points}>
        {formatNumber(totalPoints)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
  player: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  name: { flexShrink: 1 },
  points: { minWidth: 30 },
});
