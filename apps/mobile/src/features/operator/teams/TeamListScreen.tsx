import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '@/api/operator/teams';
import type { Category, OperatorTeam } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { NoSearchMatch } from '@/features/leagues/NoSearchMatch';
import { useCategoryOptions } from '@/features/races/useCategoryOptions';
import { matchesSearch } from '@/game/operator/matchesSearch';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { ListSearch } from '../common/ListSearch';
import { RecordRow, SectionScreen } from '../common/SectionScreen';
import { TeamBib } from './TeamField';

function TeamRow({ team }: { team: OperatorTeam }) {
  const { t } = useTranslation();
  return (
    <RecordRow
      leading={<TeamBib team={team} />}
      title={team.name}
      subtitle={
        team.lastYear === null
          ? t('operator.team.neverRaced')
          : t('operator.team.lastRaced', { year: team.lastYear })
      }
      onPress={() => router.push(`/operator/teams/${team.id}`)}
    />
  );
}

export function TeamListScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>('men');
  const [search, setSearch] = useState('');
  const teamsQuery = useTeams();
  const teams = teamsQuery.data?.teams.filter(
    (team) => team.category === category && matchesSearch(`${team.name} ${team.code}`, search),
  );
  return (
    <SectionScreen
      title={t('operator.sections.teams')}
      createLabel={t('operator.team.new')}
      createHref={`/operator/teams/new?category=${category}`}
    >
      <SegmentedTabs tabs={useCategoryOptions()} selectedValue={category} onSelect={setCategory} />
      <ListSearch placeholder={t('operator.team.search')} value={search} onChangeText={setSearch} />
      {teams ? (
        <List
          key={`${category}:${search}`}
          data={teams}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TeamRow team={item} />}
          onRefresh={teamsQuery.refetch}
          ListEmptyComponent={
            search === '' ? (
              <EmptyState title={t('operator.team.emptyTitle')} message={t('operator.team.emptyMessage')} />
            ) : (
              <NoSearchMatch title={t('operator.form.noMatch')} onClear={() => setSearch('')} />
            )
          }
        />
      ) : (
        <QueryFallback query={teamsQuery} />
      )}
    </SectionScreen>
  );
}
