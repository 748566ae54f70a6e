import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamOptions } from '@/api/races';
import type { Selection } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { NoSearchMatch } from '@/features/leagues/NoSearchMatch';
import { searchStartList } from '@/game/startList';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { List } from '@/ui/Scrollables';
import { ListSearch } from './ListSearch';

interface RiderListProps {
  search: string;
  onSearch: (search: string) => void;
  raceId: string;
  renderRider: (rider: Selection) => ReactElement;
}

/** A race's riders by team, under a search field. It fills the rest of its screen. */
export function RiderList({ raceId, renderRider, search, onSearch }: RiderListProps) {
  const { t } = useTranslation();
  const startListQuery = useTeamOptions(raceId);
  const teams = startListQuery.data;
  return (
    <Column fill>
      <ListSearch placeholder={t('pick.search')} value={search} onChangeText={onSearch} />
      {teams ? (
        <List
          key={search}
          data={searchStartList(teams, 'rider', search).filter(
            (item) => item.kind === 'header' || item.kind === 'rider',
          )}
          keyExtractor={(item) => (item.kind === 'header' ? item.team.id : item.selection.id)}
          getItemType={(item) => item.kind}
          renderItem={({ item }) =>
            item.kind === 'header' ? <SectionHeader label={item.team.name} /> : renderRider(item.selection)
          }
          onRefresh={startListQuery.refetch}
          ListEmptyComponent={<NoSearchMatch onClear={() => onSearch('')} />}
        />
      ) : (
        <QueryFallback query={startListQuery} />
      )}
    </Column>
  );
}
