import { useTranslation } from 'react-i18next';
import type { MemberRace, Race } from '@/api/schema.generated';
import { openRider } from '@/features/statistics/navigation';
import { listMedianLines } from '@/game/scoreLines';
import { Jersey } from '@/ui/artwork/Jersey';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { ValueLine } from '@/ui/ValueLine';
import { ScoreCaptions } from './ScoreCaptions';

export function MemberJerseys({
  race,
  memberRace: { jerseyPicks, jerseyScore },
}: {
  race: Race;
  memberRace: MemberRace;
}) {
  const { t } = useTranslation();
  if (jerseyPicks.length === 0) return null;
  const areOwnPointsCounted = jerseyScore !== null && jerseyScore.source !== 'median';
  return (
    <>
      <SectionHeader label={t('races.jerseys.label')} />
      {jerseyPicks.map(({ jersey, rider, points }) => (
        <ListRow key={jersey} onPress={rider ? () => openRider(rider.id, race.id) : undefined}>
          <Jersey color={race.jerseyColors[jersey]} size={36} />
          <RowText title={rider?.name ?? t('pick.missed')} subtitle={t(`races.jerseys.names.${jersey}`)} />
          {areOwnPointsCounted && (
            <Text variant="smallNumber" color="textSecondary">
              {points}
            </Text>
          )}
        </ListRow>
      ))}
      {jerseyScore && (
        <ListRow>
          <Column fill>
            <ValueLine isTotal label={t('leagues.score.jerseyTotal')} value={String(jerseyScore.points)} />
            <ScoreCaptions lines={listMedianLines(jerseyScore)} />
          </Column>
        </ListRow>
      )}
    </>
  );
}
