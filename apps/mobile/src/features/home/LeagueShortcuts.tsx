import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LeagueSummary } from '@/api/schema.generated';
import { LeagueRow } from '@/features/leagues/LeagueRow';
import { SectionHeader } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';

export function LeagueShortcuts({ leagues }: { leagues: LeagueSummary[] }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader label={t('leagues.mine')} />
      {leagues.map((league) => (
        <LeagueRow key={league.id} league={league} />
      ))}
      {leagues.length === 0 && (
        <MenuRow
          icon="users"
          title={t('leagues.emptyTitle')}
          subtitle={t('leagues.actions.find')}
          onPress={() => router.navigate('/leagues')}
        />
      )}
    </View>
  );
}
