import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagues } from '@/api/leagues';
import { useRaces } from '@/api/races';
import type { LeagueSummary } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { JerseyGroup } from '@/ui/artwork/JerseyGroup';
import { Button, IconButton } from '@/ui/Button';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { JoinSheet } from './JoinSheet';
import { LeagueFormSheet } from './LeagueFormSheet';
import { LeagueRow } from './LeagueRow';
import { openLeague } from './navigation';

interface ActionProps {
  onCreate: () => void;
  onJoin: () => void;
}

function openPartnerLeagues() {
  router.push('/leagues/partners');
}

function NoLeagues({ onCreate, onJoin }: ActionProps) {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('leagues.emptyTitle')} message={t('leagues.emptyMessage')} artwork={<JerseyGroup />}>
      <Button label={t('leagues.actions.create')} onPress={onCreate} />
      <Button variant="secondary" label={t('leagues.actions.join')} onPress={onJoin} />
      <Button variant="plain" label={t('leagues.actions.browse')} onPress={openPartnerLeagues} />
    </EmptyState>
  );
}

function OwnLeagues({ leagues, onCreate, onJoin }: ActionProps & { leagues: LeagueSummary[] }) {
  const { t } = useTranslation();
  const race = useRaces().data?.races.find(({ id }) =>
    leagues.some(({ standing }) => standing?.raceId === id),
  );
  return (
    <>
      <SectionHeader label={race ? `${t('leagues.mine')} · ${race.name}` : t('leagues.mine')} />
      {leagues.map((league) => (
        <LeagueRow key={league.id} league={league} />
      ))}
      <SectionHeader label={t('leagues.more')} />
      <MenuRow
        icon="plus-circle"
        title={t('leagues.actions.create')}
        subtitle={t('leagues.actions.createHint')}
        onPress={onCreate}
      />
      <MenuRow
        icon="key"
        title={t('leagues.actions.join')}
        subtitle={t('leagues.actions.joinHint')}
        onPress={onJoin}
      />
      <MenuRow
        icon="compass"
        title={t('leagues.actions.browse')}
        subtitle={t('leagues.actions.browseHint')}
        onPress={openPartnerLeagues}
      />
    </>
  );
}

export function LeaguesScreen() {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'create' | 'join'>();
  const leaguesQuery = useLeagues();
  const leagues = leaguesQuery.data?.leagues;
  const hasLeagues = leagues !== undefined && leagues.length > 0;
  const actions = { onCreate: () => setOpenSheet('create'), onJoin: () => setOpenSheet('join') };
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen
      isRoot
      label={t('leagues.label')}
      action={
        hasLeagues && (
          <IconButton icon="plus" label={t('leagues.form.createTitle')} onPress={actions.onCreate} />
        )
      }
    >
      <ScrollContent onRefresh={leaguesQuery.refetch}>
        <PageTitle title={t('common.tabs.leagues')} />
        {!leagues && <QueryFallback query={leaguesQuery} skeleton={<Skeleton rowCount={3} />} />}
        {leagues?.length === 0 && <NoLeagues {...actions} />}
        {hasLeagues && <OwnLeagues leagues={leagues} {...actions} />}
      </ScrollContent>
      <LeagueFormSheet isOpen={openSheet === 'create'} onClose={closeSheet} onSaved={openLeague} />
      <JoinSheet isOpen={openSheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}
