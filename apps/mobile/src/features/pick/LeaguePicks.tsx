import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLeagues } from '@/api/leagues';
import { useLeaguePicks } from '@/api/leagueScores';
import { refetchActiveQueries } from '@/api/queryClient';
import type { LeagueSummary, Stage } from '@/api/schema.generated';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { useSearch } from '@/features/common/useSearch';
import { LeagueChips } from '@/features/leagues/LeagueChips';
import { openLeaguesTab, openMember } from '@/features/leagues/navigation';
import { NoSearchMatch } from '@/features/leagues/NoSearchMatch';
import { isLargeLeague } from '@/game/leagues';
import { useSelectedLeague } from '@/stores/selectedLeague';
import { spacing } from '@/theme';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { SearchField } from '@/ui/TextField';
import { MemberPickRow } from './MemberPickRow';

/** Room kept between the search field and the keyboard for the first matches. */
const KEYBOARD_CLEARANCE = 160;

function SearchScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

interface LeaguePicksProps {
  stage: Stage;
  /** The part of the screen that scrolls above the picks. */
  children: ReactNode;
  footer?: ReactElement;
}

function MemberPicks({ stage, league, children, footer }: LeaguePicksProps & { league: LeagueSummary }) {
  const { t } = useTranslation();
  const search = useSearch();
  const hasSearch = isLargeLeague(league);
  const picksQuery = useLeaguePicks(league.id, stage.id, hasSearch ? search.term : '');
  const pages = picksQuery.data?.pages ?? [];
  // Until the last page, the footer is PagedList's own.
  const footerProps = picksQuery.hasNextPage ? {} : { ListFooterComponent: footer };
  return (
    <PagedList
      query={picksQuery}
      onRefresh={refetchActiveQueries}
      renderScrollComponent={SearchScrollView}
      data={pages.flatMap(({ entries }) => entries)}
      keyExtractor={({ member }) => member.userId}
      renderItem={({ item }) => (
        <MemberPickRow
          memberPick={item}
          raceId={stage.raceId}
          onPress={() => openMember(league.id, item.member.userId, stage.raceId)}
        />
      )}
      ListHeaderComponent={
        <>
          {children}
          {hasSearch && (
            <Column inset style={styles.search}>
              <SearchField placeholder={t('leagues.members.search')} {...search.fieldProps} />
            </Column>
          )}
        </>
      }
      {...footerProps}
      ListEmptyComponent={
        pages[0]?.isRevealed ? (
          <NoSearchMatch onClear={search.clearText} />
        ) : (
          <QueryFallback query={picksQuery} />
        )
      }
    />
  );
}

/** The picks, jokers and tokens of a closed stage in each of the player's leagues. It fills its screen. */
export function LeaguePicks({ stage, children, footer }: LeaguePicksProps) {
  const { t } = useTranslation();
  const leaguesQuery = useLeagues();
  const leagues = leaguesQuery.data?.leagues ?? [];
  const league = useSelectedLeague(leagues);
  const header = (
    <>
      {children}
      <SectionHeader label={t('leagues.stage.picks')} />
    </>
  );

  if (league) {
    return (
      <MemberPicks stage={stage} league={league} footer={footer}>
        {header}
        <LeagueChips leagues={leagues} selectedId={league.id} />
      </MemberPicks>
    );
  }
  return (
    <ScrollContent onRefresh={refetchActiveQueries}>
      {header}
      {leaguesQuery.data ? (
        <MenuRow
          icon="users"
          title={t('leagues.stage.noLeague')}
          subtitle={t('leagues.actions.find')}
          onPress={openLeaguesTab}
        />
      ) : (
        <QueryFallback query={leaguesQuery} />
      )}
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: spacing.sm } });
