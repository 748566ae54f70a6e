import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorRace, Selection } from '@/api/schema.generated';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle, StatusLabel } from '@/ui/Labels';
import { ListRow, RowText } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { type LoadedRace, RaceLoader } from '../common/RaceLoader';
import { RiderList } from '../common/RiderList';

function EntryRow({ race, rider }: { race: OperatorRace; rider: Selection }) {
  const { t } = useTranslation();
  const isOut = rider.abandonedAtStage !== null;
  const outLabel = race.withdrawnRiderIds.includes(rider.id)
    ? t('operator.startList.withdrawn')
    : t('pick.out', { number: rider.abandonedAtStage });
  return (
    <ListRow onPress={() => router.push(`/operator/races/${race.id}/start-list/${rider.id}`)}>
      <SelectionBib selection={rider} />
      <RowText title={rider.name} isStruckOut={isOut} />
      {isOut ? (
        <StatusLabel color="danger" label={outLabel} />
      ) : (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </ListRow>
  );
}

function StartListContent({ race, startList: { entries } }: LoadedRace) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const context = race.category;
  const counts = {
    racingCount: entries.filter(({ abandonedAtStage }) => abandonedAtStage === null).length,
    starterCount: entries.length - race.withdrawnRiderIds.length,
  };
  const isEmpty = entries.length === 0;
  return (
    <Screen
      label={race.name}
      action={
        <IconButton
          icon="user-plus"
          label={t('operator.startList.add', { context })}
          onPress={() => router.push(`/operator/races/${race.id}/start-list/add`)}
        />
      }
    >
      <PageTitle
        title={t('operator.startList.title')}
        subtitle={isEmpty ? undefined : t('operator.startList.summary', counts)}
      />
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            title={t('operator.startList.emptyTitle')}
            message={t('operator.startList.emptyMessage')}
          />
        </ScrollContent>
      ) : (
        <RiderList
          raceId={race.id}
          search={search}
          onSearch={setSearch}
          renderRider={(rider) => <EntryRow race={race} rider={rider} />}
        />
      )}
      <ScreenFooter staysBehindKeyboard>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          label={t(isEmpty ? 'operator.startListImport.title' : 'operator.startList.importAgain')}
          onPress={() => router.push(`/operator/races/${race.id}/start-list/import`)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function StartListScreen({ raceId }: { raceId: string }) {
  return <RaceLoader raceId={raceId}>{(data) => <StartListContent {...data} />}</RaceLoader>;
}
