import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOperatorLeagues } from '@/api/operator/leagues';
import type { OperatorLeague } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { RecordRow, SectionScreen } from '../common/SectionScreen';

function OperatorLeagueRow({
  league: { id, name, logoUrl, memberCount, managers },
}: {
  league: OperatorLeague;
}) {
  const { t } = useTranslation();
  const managerNames = managers.map(({ pseudo }) => pseudo).join(', ') || t('operator.league.noManager');
  return (
    <RecordRow
      leading={<RemoteAvatar name={name} imagePath={logoUrl} size={44} />}
      title={name}
      subtitle={`${t('leagues.memberCount', { count: memberCount })} · ${managerNames}`}
      onPress={() => router.push(`/operator/leagues/${id}`)}
    />
  );
}

export function OperatorLeagueListScreen() {
  const { t } = useTranslation();
  const leaguesQuery = useOperatorLeagues();
  return (
    <SectionScreen
      title={t('operator.sections.leagues')}
      createLabel={t('leagues.form.createTitle')}
      createHref="/operator/leagues/new"
    >
      {leaguesQuery.data ? (
        <List
          data={leaguesQuery.data.leagues}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OperatorLeagueRow league={item} />}
          onRefresh={leaguesQuery.refetch}
          ListEmptyComponent={
            <EmptyState
              title={t('leagues.partners.emptyTitle')}
              message={t('operator.league.emptyMessage')}
            />
          }
        />
      ) : (
        <QueryFallback query={leaguesQuery} />
      )}
    </SectionScreen>
  );
}
