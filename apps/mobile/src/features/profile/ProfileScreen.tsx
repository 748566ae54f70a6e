import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/profile';
import { refetchActiveQueries } from '@/api/queryClient';
import { useRaces } from '@/api/races';
import type { Race } from '@/api/schema.generated';
import { useRaceStatistics } from '@/api/statistics';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Screen } from '@/features/common/Screen';
import { SectionFallback } from '@/features/common/SectionFallback';
import { EmptyPointsCard, PointsCard } from '@/features/statistics/PointsCard';
import { useFormat } from '@/i18n/useFormat';
import type { TextVariant } from '@/theme';
import { IconButton } from '@/ui/Button';
import { SectionHeader } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { BadgePreview } from './BadgePreview';

const CHART_CARD_HEIGHT = 264;
/** The longest pseudos that fit a 320-point screen in each text variant. */
const MAX_TITLE_LENGTH = 12;
const MAX_HEADING_LENGTH = 17;

function getPseudoVariant({ length }: string): TextVariant {
  if (length <= MAX_TITLE_LENGTH) return 'title';
  return length <= MAX_HEADING_LENGTH ? 'heading' : 'subheading';
}

function RaceStanding({ race }: { race: Race }) {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormat();
  const statistics = useRaceStatistics(race.id).data;

  function describeStanding(): string {
    if (!statistics) return '';
    const { rank, exactWinnerCount } = statistics.ownEntry;
    if (rank === null || statistics.ownAveragePoints === null) return t('ranking.beforeStart');
    const standing = t('statistics.profile.rank', {
      rank: formatOrdinal(rank),
      playerCount: statistics.playerCount,
    });
    return `${standing} · ${t('ranking.exactWinners', { count: exactWinnerCount })}`;
  }

  return (
    <Text variant="caption" color="textSecondary">
      {describeStanding()}
    </Text>
  );
}

function Identity({ race }: { race: Race | undefined }) {
  const profileQuery = useProfile();
  const { pseudo, avatarUrl = null } = profileQuery.data ?? {};
  if (!pseudo) return <SectionFallback query={profileQuery} height={44} />;
  return (
    <Row inset gap="md">
      <RemoteAvatar name={pseudo} imagePath={avatarUrl} size={56} />
      <Column fill>
        <Text role="heading" variant={getPseudoVariant(pseudo)} numberOfLines={1} adjustsFontSizeToFit>
          {pseudo}
        </Text>
        {race && <RaceStanding race={race} />}
      </Column>
    </Row>
  );
}

function RacePoints({ race }: { race: Race }) {
  const statisticsQuery = useRaceStatistics(race.id);
  if (!statisticsQuery.data) return <SectionFallback query={statisticsQuery} height={CHART_CARD_HEIGHT} />;
  return (
    <PointsCard race={race} statistics={statisticsQuery.data} onOpen={() => router.push('/statistics')} />
  );
}

function ProfileMenu() {
  const { t } = useTranslation();
  const isOperator = useProfile().data?.role === 'operator';
  return (
    <>
      <SectionHeader label={t('statistics.profile.more')} />
      {isOperator && (
        <MenuRow icon="sliders" title={t('operator.title')} onPress={() => router.push('/operator')} />
      )}
      <MenuRow icon="bar-chart-2" title={t('statistics.title')} onPress={() => router.push('/statistics')} />
      <MenuRow icon="search" title={t('statistics.search.title')} onPress={() => router.push('/riders')} />
      <MenuRow icon="book-open" title={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
    </>
  );
}

function PlayerRecord() {
  const racesQuery = useRaces();
  const calendar = racesQuery.data;
  if (!calendar) {
    return (
      <QueryFallback
        query={racesQuery}
        skeleton={<Skeleton hasTitle cardHeight={CHART_CARD_HEIGHT} rowCount={4} />}
      />
    );
  }
  const race = calendar.races.find(({ id }) => id === calendar.currentRaceId);
  return (
    <>
      <Column gap="lg">
        <Identity race={race} />
        {race ? <RacePoints race={race} /> : <EmptyPointsCard />}
      </Column>
      <BadgePreview />
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('account.settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen isRoot label={t('common.tabs.profile')} action={settingsButton}>
      <ScrollContent onRefresh={refetchActiveQueries}>
        <PlayerRecord />
        <ProfileMenu />
      </ScrollContent>
    </Screen>
  );
}
