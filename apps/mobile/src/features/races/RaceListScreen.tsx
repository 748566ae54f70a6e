import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import type { Category } from '@/api/schema.generated';
import { openRace } from '@/features/common/navigation';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { sortByRelevance } from '@/game/races';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle } from '@/ui/Labels';
import { ListRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { RaceSummary } from './RaceSummary';
import { useCategoryOptions } from './useCategoryOptions';

export function RaceListScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>('men');
  const categoryOptions = useCategoryOptions();
  const racesQuery = useRaces();
  const otherCategory = category === 'men' ? 'women' : 'men';

  return (
    <Screen isRoot label={t('races.label')}>
      <PageTitle title={t('races.title')} />
      <SegmentedTabs tabs={categoryOptions} selectedValue={category} onSelect={setCategory} />
      {racesQuery.data ? (
        <List
          data={sortByRelevance(racesQuery.data.races.filter((race) => race.category === category))}
          keyExtractor={({ id }) => id}
          onRefresh={racesQuery.refetch}
          renderItem={({ item: race }) => (
            <ListRow onPress={() => openRace(race.id)}>
              <RaceSummary race={race} />
              <Icon name="chevron-right" color="textSecondary" />
            </ListRow>
          )}
          ListEmptyComponent={
            <EmptyState title={t('races.emptyTitle')} message={t('races.emptyMessage')}>
              <Button
                variant="secondary"
                label={t(`races.showCategory.${otherCategory}`)}
                onPress={() => setCategory(otherCategory)}
              />
            </EmptyState>
          }
        />
      ) : (
        <QueryFallback query={racesQuery} />
      )}
    </Screen>
  );
}
