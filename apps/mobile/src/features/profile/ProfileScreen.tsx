import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/profile';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { IconButton } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const pseudo = profileQuery.data?.pseudo;
  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('account.settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen isRoot label={t('common.tabs.profile')} action={settingsButton}>
      <ScrollContent onRefresh={profileQuery.refetch}>
        {pseudo ? (
          <PageTitle title={pseudo} />
        ) : (
          <QueryFallback query={profileQuery} skeleton={<Skeleton hasTitle rowCount={0} />} />
        )}
        <MenuRow icon="book-open" title={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
      </ScrollContent>
    </Screen>
  );
}
