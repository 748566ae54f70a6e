import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRace } from '@/api/races';
import type { JerseyPick, RaceDetail, Selection } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { CountdownLabel } from '@/features/pick/Countdown';
import { SaveStatus } from '@/features/pick/SaveStatus';
import { openRider } from '@/features/statistics/navigation';
import { getJerseyState } from '@/game/saves';
import { areJerseysOpen } from '@/game/stages';
import { useQueuedSaves } from '@/stores/saveQueue';
import { useDeadlineClock } from '@/stores/serverClock';
import { Jersey } from '@/ui/artwork/Jersey';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Banner } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';

interface JerseyRowProps {
  race: RaceDetail;
  storedPick: JerseyPick;
  /** Differs from the stored rider while a save is queued. */
  choice: Selection | undefined;
  isOpen: boolean;
}

function JerseyRow({ race, storedPick: { jersey, rider, winner, points }, choice, isOpen }: JerseyRowProps) {
  const { t } = useTranslation();
  const placeholder = isOpen
    ? t(race.category === 'women' ? 'races.jerseys.choose_women' : 'races.jerseys.choose')
    : t('pick.missed');
  const caption = winner ? t('races.jerseys.winner', { name: winner.name }) : choice?.team.name;
  const storedStatus = rider?.abandonedAtStage === null ? 'saved' : 'ineligible';
  const namedRider = choice ?? winner;
  const openNamedRider = namedRider ? () => openRider(namedRider.id, race.id) : undefined;
  return (
    <ListRow onPress={isOpen ? () => router.push(`/races/${race.id}/jerseys/${jersey}`) : openNamedRider}>
      <Jersey color={race.jerseyColors[jersey]} size={56} />
      <Column fill>
        <Text variant="label" color="accentText">
          {t(`races.jerseys.names.${jersey}`)}
        </Text>
        <Text variant="heading" color={choice ? 'textPrimary' : 'textSecondary'}>
          {choice?.name ?? placeholder}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        {choice && !winner && <SaveStatus status={choice.id === rider?.id ? storedStatus : 'queued'} />}
      </Column>
      {points !== null && (
        <Text variant="figure" aria-label={t('common.points', { count: points })}>
          {points}
        </Text>
      )}
      {(isOpen || namedRider) && <Icon name="chevron-right" color="textSecondary" />}
    </ListRow>
  );
}

export function JerseyPicksScreen({ raceId }: { raceId: string }) {
  const { t } = useTranslation();
  const raceQuery = useRace(raceId);
  const race = raceQuery.data;
  const saves = useQueuedSaves();
  const time = useDeadlineClock(race?.stages ?? []);
  if (!race) return <FallbackScreen query={raceQuery} />;

  const isOpen = areJerseysOpen(race, time);
  const { choices } = getJerseyState(race, saves);
  const isComplete = race.jerseys.every((jersey) => choices[jersey]);
  return (
    <Screen
      label={
        isOpen && race.firstDeadline ? (
          <CountdownLabel label={t('races.jerseys.label')} deadline={race.firstDeadline} />
        ) : (
          race.name
        )
      }
    >
      <ScrollContent onRefresh={raceQuery.refetch}>
        <PageTitle title={t('races.jerseys.title')} subtitle={t('races.jerseys.message')} />
        {!isOpen && (
          <Column inset>
            <Banner icon="lock" color="textSecondary" message={t('races.jerseys.lockedMessage')} />
          </Column>
        )}
        {race.jerseyPicks.map((storedPick) => (
          <JerseyRow
            key={storedPick.jersey}
            race={race}
            storedPick={storedPick}
            choice={choices[storedPick.jersey]}
            isOpen={isOpen}
          />
        ))}
      </ScrollContent>
      {isOpen && isComplete && (
        <ScreenFooter>
          <Button label={t('common.done')} onPress={goBack} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
