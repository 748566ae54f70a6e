import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHome } from '@/api/home';
import type { Home } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { HowToPlayButton } from '@/features/howToPlay/HowToPlayButton';
import { PermissionBanner } from '@/features/notifications/PermissionBanner';
import { sortByNextDeadline } from '@/game/stages';
import { useFormat } from '@/i18n/useFormat';
import { useDeadlineClock, useServerClock } from '@/stores/serverClock';
import { spacing } from '@/theme';
import { Wordmark } from '@/ui/artwork/Wordmark';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { LeagueShortcuts } from './LeagueShortcuts';
import { RaceSection } from './RaceSection';

function TodayLabel() {
  const { formatDate } = useFormat();
  const dayStart = useServerClock((time) => new Date(time).setHours(0, 0, 0, 0));
  return (
    <Text variant="label" color="textSecondary" style={styles.today}>
      {formatDate(dayStart, 'weekdayDayMonth')}
    </Text>
  );
}

function HomeContent({ home: { races, leagues } }: { home: Home }) {
  const { t } = useTranslation();
  const time = useDeadlineClock(races.flatMap(({ stages }) => stages));
  const [mainRace, ...otherRaces] = sortByNextDeadline(races, time);
  const hasLiveRace = races.some(({ status }) => status === 'live');
  return (
    <Column gap="xl">
      <Column>
        {mainRace ? (
          <>
            {!hasLiveRace && mainRace.status === 'upcoming' && <PageTitle title={t('home.upcoming')} />}
            <RaceSection race={mainRace} time={time} isMain />
          </>
        ) : (
          <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
            <HowToPlayButton />
          </EmptyState>
        )}
        <LeagueShortcuts leagues={leagues} />
      </Column>
      {otherRaces.map((race) => (
        <RaceSection key={race.id} race={race} time={time} isMain={false} />
      ))}
    </Column>
  );
}

export function HomeScreen() {
  const homeQuery = useHome();
  return (
    <Screen isRoot label={<Wordmark size="small" />} action={<TodayLabel />}>
      <ScrollContent onRefresh={homeQuery.refetch}>
        <PermissionBanner />
        {homeQuery.data ? (
          <HomeContent home={homeQuery.data} />
        ) : (
          <QueryFallback query={homeQuery} skeleton={<Skeleton cardHeight={360} rowCount={3} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ today: { marginRight: spacing.md } });
