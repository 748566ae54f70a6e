import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RaceDetail } from '@/api/schema.generated';
import { openRace, openStage } from '@/features/common/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { Movement } from '@/features/ranking/Movement';
import { findLastScoredStage } from '@/game/stages';
import { useFormat } from '@/i18n/useFormat';
import { Figure, FigureRow } from '@/ui/Figures';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

/** The player's rank, total and last result in a race. It renders nothing before the first result. */
export function Standing({ race }: { race: RaceDetail }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { getStageName } = useRaceText();
  const { rank, totalPoints, movement } = race.ownEntry;
  const lastStage = findLastScoredStage(race.stages);
  if (!lastStage || rank === null) return null;
  const hasPlayed = race.stages.some(({ status, pick }) => status === 'scored' && pick !== null);
  return (
    <>
      <FigureRow>
        <Figure
          value={formatNumber(rank)}
          label={t('home.rank')}
          trailing={<Movement key={rank} movement={movement} />}
          onPress={() => router.navigate({ pathname: '/ranking', params: { raceId: race.id } })}
        />
        <Figure
          value={formatNumber(totalPoints)}
          label={t('home.points')}
          onPress={() => openRace(race.id)}
        />
        <Figure
          value={String(lastStage.playerPoints)}
          label={getStageName(lastStage.number)}
          trailing={<Icon name="chevron-right" size={12} color="textSecondary" />}
          onPress={() => openStage(lastStage)}
        />
      </FigureRow>
      {!hasPlayed && (
        <Column inset>
          <Text variant="caption" color="textSecondary" align="center">
            {t('home.lateStart')}
          </Text>
        </Column>
      )}
    </>
  );
}
