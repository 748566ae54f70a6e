import { useTranslation } from 'react-i18next';
import type { JerseyColor, RankingEntry } from '@/api/schema.generated';
import { useFormat } from '@/i18n/useFormat';
import { Jersey } from '@/ui/artwork/Jersey';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** A longer pseudo does not fit a 320-point screen as a heading. */
const MAX_HEADING_LENGTH = 12;

interface LeaderCardProps {
  leader: RankingEntry;
  jerseyColor: JerseyColor;
  onPress?: (entry: RankingEntry) => void;
}

export function LeaderCard({ leader, jerseyColor, onPress }: LeaderCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormat();
  const label = t('ranking.entry', {
    rank: formatOrdinal(1),
    name: leader.pseudo,
    points: t('common.points', { count: leader.totalPoints }),
  });
  const card = (
    <Card>
      <Row gap="md">
        <Jersey color={jerseyColor} size={52} />
        <Column fill>
          <Text variant="label" color="accentText">
            {t('ranking.leader')}
          </Text>
          <Text
            variant={leader.pseudo.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {leader.pseudo}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('ranking.exactWinners', { count: leader.exactWinnerCount })}
          </Text>
        </Column>
        <Text variant="figure">{formatNumber(leader.totalPoints)}</Text>
      </Row>
    </Card>
  );
  if (onPress)
    return (
      <Touchable aria-label={label} onPress={() => onPress(leader)}>
        {card}
      </Touchable>
    );
  return (
    <Column accessible role="group" aria-label={label}>
      {card}
    </Column>
  );
}
