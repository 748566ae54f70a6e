import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { useProfile } from '@/api/profile';
import { useQueuedSaves } from '@/stores/saveQueue';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { MenuRow } from '@/ui/ListRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const queuedCount = useQueuedSaves().length;
  const email = useProfile().data?.email ?? undefined;
  const signOut = useSignOut();
  return (
    <>
      <MenuRow
        icon="log-out"
        title={t('account.settings.signOut')}
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.settings.signOutTitle')}
        message={
          queuedCount > 0
            ? t('account.settings.signOutWarning', { count: queuedCount })
            : t('account.settings.signOutMessage')
        }
        confirmLabel={t('account.settings.signOut')}
        isDestructive={queuedCount > 0}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
