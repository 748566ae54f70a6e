import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { subscribeToSavedPicks } from '@/api/notifications';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@/game/notifications';
import { usePreferencesStore } from '@/stores/preferences';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useNotificationPermission } from './permission';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  deadlineReminder: 'clock',
  results: 'flag',
  chat: 'message-circle',
};

/** Explains notifications after the first saved pick, before the system's dialog, which iOS shows only once. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  const hasSeenPrompt = usePreferencesStore((preferences) => preferences.hasSeenPermissionPrompt);
  const [hasSavedPick, setHasSavedPick] = useState(false);
  useEffect(() => subscribeToSavedPicks(() => setHasSavedPick(true)), []);

  function closePrompt() {
    usePreferencesStore.setState({ hasSeenPermissionPrompt: true });
  }

  function acceptPrompt() {
    closePrompt();
    enableNotifications();
  }

  return (
    <Sheet
      isOpen={hasSavedPick && permission === 'requestable' && !hasSeenPrompt}
      onClose={closePrompt}
      label={t('account.notifications.prompt.label')}
      labelColor="success"
      title={t('account.notifications.prompt.title')}
      message={t('account.notifications.prompt.message')}
    >
      <Column gap="lg">
        <Card>
          {NOTIFICATION_CATEGORIES.map((category) => (
            <Row key={category} gap="md">
              <Icon name={CATEGORY_ICONS[category]} color="accentText" />
              <RowText
                title={t(`account.notifications.categories.${category}.title`)}
                subtitle={t(`account.notifications.categories.${category}.detail`)}
              />
            </Row>
          ))}
        </Card>
        <Column inset gap="xs">
          <Button icon="bell" label={t('account.notifications.prompt.accept')} onPress={acceptPrompt} />
          <Button variant="plain" label={t('account.notifications.prompt.decline')} onPress={closePrompt} />
        </Column>
      </Column>
    </Sheet>
  );
}
