import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RaceSummary } from '@/features/races/RaceSummary';
import { sortByRelevance } from '@/game/races';
import { StatusLabel } from '@/ui/Labels';
import { ListRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { SectionScreen } from '../common/SectionScreen';

export function OperatorRaceListScreen() {
  const { t } = useTranslation();
  const racesQuery = useRaces();
  return (
    <SectionScreen
      title={t('operator.sections.races')}
      createLabel={t('operator.race.new')}
      createHref="/operator/races/new"
    >
      {racesQuery.data ? (
        <List
          data={sortByRelevance(racesQuery.data.races)}
          keyExtractor={({ id }) => id}
          onRefresh={racesQuery.refetch}
          renderItem={({ item: race }) => (
            <ListRow onPress={() => router.push(`/operator/races/${race.id}`)}>
              <RaceSummary race={race} />
              <StatusLabel label={t(`races.categories.${race.category}`)} />
            </ListRow>
          )}
          ListEmptyComponent={
            <EmptyState title={t('operator.race.emptyTitle')} message={t('operator.race.emptyMessage')} />
          }
        />
      ) : (
        <QueryFallback query={racesQuery} />
      )}
    </SectionScreen>
  );
}
