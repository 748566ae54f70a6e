import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferencesStore } from '@/stores/preferences';
import { spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useNotificationPermission } from './permission';

/** Says that the phone shows no notifications, and leads to the remedy. It renders nothing when it does. */
export function PermissionNotice({ onDismiss }: { onDismiss?: () => void }) {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Card isMain={false} style={styles.card}>
      <Touchable onPress={() => enableNotifications()} style={styles.action}>
        <Icon name="bell-off" color="textSecondary" />
        <Column fill>
          <Text variant="caption">{t('account.notifications.off')}</Text>
          <Text variant="captionStrong" color="info">
            {t(
              permission === 'denied' ? 'account.notifications.openSettings' : 'account.notifications.turnOn',
            )}
          </Text>
        </Column>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon="x"
          color="textSecondary"
          label={t('account.notifications.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

/** Home's notice, for a player who has declined notifications. */
export function PermissionBanner() {
  const { permission } = useNotificationPermission();
  const { hasSeenPermissionPrompt, isPermissionBannerDismissed } = usePreferencesStore();
  const hasDeclined = permission === 'denied' || hasSeenPermissionPrompt;
  if (!hasDeclined || isPermissionBannerDismissed) return null;
  return (
    <PermissionNotice onDismiss={() => usePreferencesStore.setState({ isPermissionBannerDismissed: true })} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
