import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useJoinPartnerLeague, usePartnerLeagues } from '@/api/leagues';
import type { LeaguePreview } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useSearch } from '@/features/common/useSearch';
import { findJoinRefusal } from '@/game/leagues';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { Banner, EmptyState } from '@/ui/Messages';
import { Skeleton } from '@/ui/Skeleton';
import { SearchField } from '@/ui/TextField';
import { LeagueCard } from './LeagueCard';
import { openLeague } from './navigation';
import { NoSearchMatch } from './NoSearchMatch';

function JoinAction({ league }: { league: LeaguePreview }) {
  const { t } = useTranslation();
  const joinLeague = useJoinPartnerLeague();
  const refusal = findJoinRefusal(league);

  function handleJoined() {
    playSuccessHaptic();
    openLeague(league.id);
  }

  if (refusal) return <Banner icon="slash" color="danger" message={t(`errors.${refusal}`)} />;
  if (league.isMember) {
    return (
      <Button
        variant="secondary"
        icon="check"
        label={t('leagues.partners.open')}
        onPress={() => openLeague(league.id)}
      />
    );
  }
  return (
    <SubmitButton
      variant="secondary"
      icon="plus"
      label={t('leagues.join.submit')}
      error={joinLeague.error}
      isLoading={joinLeague.isPending}
      onPress={() => joinLeague.mutate({ params: { path: { id: league.id } } }, { onSuccess: handleJoined })}
    />
  );
}

export function PartnerLeaguesScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const leaguesQuery = usePartnerLeagues(search.term);
  const emptyState =
    search.term === '' ? (
      <EmptyState title={t('leagues.partners.emptyTitle')} message={t('leagues.partners.emptyMessage')}>
        <Button variant="secondary" label={t('leagues.mine')} onPress={goBack} />
      </EmptyState>
    ) : (
      <NoSearchMatch title={t('leagues.partners.noMatch')} onClear={search.clearText} />
    );

  return (
    <Screen label={t('leagues.partners.label')}>
      <PageTitle title={t('leagues.partners.title')} />
      <Column inset style={styles.block}>
        <SearchField placeholder={t('leagues.partners.search')} {...search.fieldProps} />
      </Column>
      {leaguesQuery.data ? (
        <PagedList
          key={search.term}
          query={leaguesQuery}
          data={leaguesQuery.data.pages.flatMap(({ entries }) => entries)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Column style={styles.block}>
              <LeagueCard league={item}>
                <JoinAction key={item.id} league={item} />
              </LeagueCard>
            </Column>
          )}
          ListEmptyComponent={leaguesQuery.isPlaceholderData ? null : emptyState}
        />
      ) : (
        <QueryFallback query={leaguesQuery} skeleton={<Skeleton cardHeight={200} rowCount={0} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { paddingBottom: spacing.md } });
