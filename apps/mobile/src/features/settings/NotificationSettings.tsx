import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useNotificationPreferences, useUpdateNotificationPreferences } from '@/api/notifications';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { PermissionNotice } from '@/features/notifications/PermissionBanner';
import { NOTIFICATION_CATEGORIES } from '@/game/notifications';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { MutedRacesRow } from './MutedRacesRow';
import { PreferenceSwitch } from './PreferenceSwitch';

function PreferenceRows() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: preferences, error, refetch } = useNotificationPreferences();
  const updatePreferences = useUpdateNotificationPreferences();
  const errorMessage = useErrorMessage(error);

  if (!preferences && !error) return <Skeleton rowCount={4} />;
  if (!preferences) {
    return (
      <MenuRow
        icon="refresh-cw"
        title={t('common.retry')}
        subtitle={errorMessage}
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Column inset>
          <Text variant="caption" color="textSecondary">
            {t('common.needsConnection')}
          </Text>
        </Column>
      )}
      {NOTIFICATION_CATEGORIES.map((category) => (
        <PreferenceSwitch
          key={category}
          title={t(`account.notifications.categories.${category}.title`)}
          subtitle={t(`account.notifications.categories.${category}.detail`)}
          storedValue={preferences[category]}
          saveValue={(value) => updatePreferences.mutateAsync({ body: { [category]: value } })}
        />
      ))}
      <MutedRacesRow mutedRaceIds={preferences.mutedRaceIds} />
    </>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader label={t('account.notifications.title')} />
      <PermissionNotice />
      <PreferenceRows />
    </>
  );
}
