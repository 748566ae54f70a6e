import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '@/api/leagues';
import { useMemberRace } from '@/api/leagueScores';
import type { LeagueMember, MemberRace, Race } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Screen } from '@/features/common/Screen';
import { HowToPlayButton } from '@/features/howToPlay/HowToPlayButton';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { RaceSheet } from '@/features/races/RaceSheet';
import { Movement } from '@/features/ranking/Movement';
import { NoRanking } from '@/features/ranking/NoRanking';
import { type PeriodChoice, usePeriodChoice } from '@/features/ranking/PeriodPicker';
import { HeadToHeadRow } from '@/features/statistics/LeagueLinks';
import { useFormat } from '@/i18n/useFormat';
import { Chip, ChipRow } from '@/ui/Chip';
import { Figure, FigureRow } from '@/ui/Figures';
import { SectionHeader } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { Banner, EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { MemberJerseys } from './MemberJerseys';
import { MemberMenu, MemberMenuButton } from './MemberMenu';
import { MemberStageRow } from './MemberStageRow';
import { useOwnUserId } from './useOwnUserId';

/** The longest pseudo that fits beside the avatar on a 320-point screen at the title size. */
const MAX_LARGE_PSEUDO_LENGTH = 12;

function MemberTitle({ member }: { member: LeagueMember }) {
  const { describeMember } = useLeagueText();
  return (
    <Row inset gap="md">
      <RemoteAvatar name={member.pseudo} imagePath={member.avatarUrl} size={56} />
      <Column fill>
        <Text
          role="heading"
          variant={member.pseudo.length > MAX_LARGE_PSEUDO_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {member.pseudo}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeMember(member)}
        </Text>
      </Column>
    </Row>
  );
}

function RaceScores({
  leagueId,
  race,
  memberRace,
}: {
  leagueId: string;
  race: Race;
  memberRace: MemberRace;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { member, entry, stages } = memberRace;
  const isOwn = useOwnUserId() === member.userId;
  const lateSource = stages
    .map(({ score }) => score?.source)
    .find((source) => source === 'median' || source === 'rejoined');
  if (stages.length === 0) {
    return (
      <EmptyState title={t('leagues.score.emptyTitle')} message={t('leagues.score.emptyMessage')}>
        <HowToPlayButton />
      </EmptyState>
    );
  }
  return (
    <Column>
      <Column gap="lg">
        <FigureRow>
          <Figure
            value={entry.rank === null ? '–' : formatNumber(entry.rank)}
            label={t('home.rank')}
            trailing={<Movement movement={entry.movement} />}
          />
          <Figure value={formatNumber(entry.totalPoints)} label={t('home.points')} />
          <Figure
            value={formatNumber(entry.exactWinnerCount)}
            label={t('ranking.winners', { count: entry.exactWinnerCount })}
          />
        </FigureRow>
        {lateSource && (
          <Column inset>
            <Banner message={t(`leagues.score.sources.${lateSource}`)} />
          </Column>
        )}
        {!isOwn && <HeadToHeadRow leagueId={leagueId} userId={member.userId} raceId={race.id} />}
      </Column>
      <SectionHeader label={t('races.stages')} detail={t('races.points')} />
      {[...stages].reverse().map((memberStage) => (
        <MemberStageRow
          key={memberStage.stage.id}
          leagueId={leagueId}
          race={race}
          memberStage={memberStage}
        />
      ))}
      <MemberJerseys race={race} memberRace={memberRace} />
    </Column>
  );
}

interface MemberProps {
  leagueId: string;
  userId: string;
}

function MemberDetail({
  leagueId,
  userId,
  choice: { race, selectRace },
}: MemberProps & { choice: PeriodChoice }) {
  const [isChoosingRace, setIsChoosingRace] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const league = useLeague(leagueId).data;
  const isOwn = useOwnUserId() === userId;
  const memberQuery = useMemberRace(leagueId, userId, race.id);
  const memberRace = memberQuery.data;
  if (!memberRace) return <FallbackScreen query={memberQuery} />;

  return (
    <Screen
      label={league?.name}
      action={
        league &&
        !isOwn && <MemberMenuButton member={memberRace.member} onPress={() => setIsMenuOpen(true)} />
      }
    >
      <ScrollContent onRefresh={memberQuery.refetch}>
        <Column gap="lg">
          <MemberTitle member={memberRace.member} />
          <ChipRow>
            <Chip label={race.name} trailingIcon="chevron-down" onPress={() => setIsChoosingRace(true)} />
          </ChipRow>
          {memberQuery.isPlaceholderData ? (
            <Skeleton cardHeight={56} />
          ) : (
            <RaceScores leagueId={leagueId} race={race} memberRace={memberRace} />
          )}
        </Column>
      </ScrollContent>
      <RaceSheet
        isOpen={isChoosingRace}
        onClose={() => setIsChoosingRace(false)}
        selectedId={race.id}
        onSelect={selectRace}
      />
      {league && (
        <MemberMenu
          league={league}
          member={memberRace.member}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onRemoved={goBack}
        />
      )}
    </Screen>
  );
}

/** A member's locked stages in one league, with every point explained. */
export function MemberScreen({ initialRaceId, ...props }: MemberProps & { initialRaceId?: string }) {
  const choice = usePeriodChoice(initialRaceId);
  if (choice) return <MemberDetail choice={choice} {...props} />;
  return (
    <Screen>
      <NoRanking />
    </Screen>
  );
}
