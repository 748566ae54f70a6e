import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import type { Category } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RaceSummary } from '@/features/races/RaceSummary';
import { useCategoryOptions } from '@/features/races/useCategoryOptions';
import { sortByRelevance } from '@/game/races';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { SectionScreen } from '../common/SectionScreen';

export function OperatorRaceListScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>('men');
  const racesQuery = useRaces();
  return (
    <SectionScreen
      title={t('operator.sections.races')}
      createLabel={t('operator.race.new')}
      createHref={`/operator/races/new?category=${category}`}
    >
      <SegmentedTabs tabs={useCategoryOptions()} selectedValue={category} onSelect={setCategory} />
      {racesQuery.data ? (
        <List
          data={sortByRelevance(racesQuery.data.races.filter((race) => race.category === category))}
          keyExtractor={({ id }) => id}
          onRefresh={racesQuery.refetch}
          renderItem={({ item: race }) => (
            <ListRow onPress={() => router.push(`/operator/races/${race.id}`)}>
              <RaceSummary race={race} />
              <Icon name="chevron-right" color="textSecondary" />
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
