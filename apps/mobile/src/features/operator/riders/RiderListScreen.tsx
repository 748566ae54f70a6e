import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRiders } from '@/api/operator/riders';
import { useTeam } from '@/api/operator/teams';
import type { Category, OperatorRider, Team } from '@/api/schema.generated';
import { PagedList } from '@/features/common/PagedList';
import { FallbackScreen, QueryFallback } from '@/features/common/QueryFallback';
import { useSearch } from '@/features/common/useSearch';
import { NoSearchMatch } from '@/features/leagues/NoSearchMatch';
import { useCategoryOptions } from '@/features/races/useCategoryOptions';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { EmptyState } from '@/ui/Messages';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { ListSearch } from '../common/ListSearch';
import { RecordRow, SectionScreen } from '../common/SectionScreen';
import { TeamBib } from '../teams/TeamField';

function RiderRow({ rider: { id, name, nationality, team } }: { rider: OperatorRider }) {
  const { locale } = useFormat();
  return (
    <RecordRow
      leading={<TeamBib team={team} />}
      title={name}
      subtitle={[team.name, nationality && getCountryName(nationality, locale)].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/operator/riders/${id}`)}
    />
  );
}

function RiderDirectory({ category, team, tabs }: { category: Category; team?: Team; tabs?: ReactNode }) {
  const { t } = useTranslation();
  const { term: search, fieldProps, clearText } = useSearch();
  const ridersQuery = useRiders({ category, teamId: team?.id, search });
  return (
    <SectionScreen
      label={team?.name}
      title={t('operator.sections.riders', { context: category })}
      createLabel={t('operator.rider.new', { context: category })}
      createHref={{ pathname: '/operator/riders/new', params: { category, teamId: team?.id } }}
    >
      {tabs}
      <ListSearch placeholder={t('operator.rider.search')} {...fieldProps} />
      {ridersQuery.data ? (
        <PagedList
          key={`${category}:${search}`}
          query={ridersQuery}
          data={ridersQuery.data.pages.flatMap(({ riders }) => riders)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RiderRow rider={item} />}
          ListEmptyComponent={
            search === '' ? (
              <EmptyState title={t('operator.rider.emptyTitle')} message={t('operator.rider.emptyMessage')} />
            ) : (
              <NoSearchMatch onClear={clearText} />
            )
          }
        />
      ) : (
        <QueryFallback query={ridersQuery} />
      )}
    </SectionScreen>
  );
}

export function RiderListScreen() {
  const [category, setCategory] = useState<Category>('men');
  const tabs = <SegmentedTabs tabs={useCategoryOptions()} selectedValue={category} onSelect={setCategory} />;
  return <RiderDirectory category={category} tabs={tabs} />;
}

export function TeamRidersScreen({ teamId }: { teamId: string }) {
  const teamQuery = useTeam(teamId);
  const team = teamQuery.data;
  return team ? (
    <RiderDirectory category={team.category} team={team} />
  ) : (
    <FallbackScreen query={teamQuery} />
  );
}
