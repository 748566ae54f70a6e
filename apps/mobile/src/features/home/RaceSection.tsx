import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RaceDetail } from '@/api/schema.generated';
import { openRace, openStage } from '@/features/common/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { areJerseysOpen, findNextOpenStage, findStageAwaitingResult } from '@/game/stages';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { NextStageCard } from './NextStageCard';
import { Standing } from './Standing';

interface RaceSectionProps {
  race: RaceDetail;
  time: number;
  isMain: boolean;
}

function getClosedMessageKey({ status, stageCount }: RaceDetail) {
  if (status === 'finished') return 'home.raceFinished';
  return stageCount === 0 ? 'races.noStagesMessage' : 'home.noOpenStage';
}

function NoOpenStageCard({ race, isMain }: Omit<RaceSectionProps, 'time'>) {
  const { t } = useTranslation();
  const { formatRaceDates } = useRaceText();
  return (
    <Card isMain={isMain}>
      <LabelRow label={t(`races.categories.${race.category}`)} detail={formatRaceDates(race)} />
      <Text variant="heading">{race.name}</Text>
      <Text color="textSecondary">{t(getClosedMessageKey(race))}</Text>
      <Button variant="secondary" label={t('home.openRace')} onPress={() => openRace(race.id)} />
    </Card>
  );
}

export function RaceSection({ race, time, isMain }: RaceSectionProps) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const nextStage = findNextOpenStage(race.stages, time);
  const closedStage = findStageAwaitingResult(race.stages, time);
  const needsJerseyPicks =
    race.hasStartList && areJerseysOpen(race, time) && race.jerseyPicks.some(({ rider }) => !rider);
  return (
    <Column gap="md">
      {nextStage ? (
        <NextStageCard race={race} stage={nextStage} isMain={isMain} />
      ) : (
        <NoOpenStageCard race={race} isMain={isMain} />
      )}
      <Standing race={race} />
      {closedStage && (
        <MenuRow
          icon="lock"
          title={t('home.awaitingResult', { stage: getStageName(closedStage.number) })}
          subtitle={closedStage.pick?.selection.name ?? t('pick.missed')}
          onPress={() => openStage(closedStage)}
        />
      )}
      {needsJerseyPicks && (
        <MenuRow
          icon="award"
          title={t('home.pickJerseys')}
          subtitle={race.name}
          onPress={() => router.push(`/races/${race.id}/jerseys`)}
        />
      )}
    </Column>
  );
}
