import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAccount } from '@/api/auth';
import { useIsOnline } from '@/api/connection';
import { MutationDialog } from '@/features/common/MutationDialog';
import { spacing } from '@/theme';
import { MenuRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldEraseMessages, setShouldEraseMessages] = useState(false);
  const deleteAccount = useDeleteAccount();

  return (
    <>
      <MenuRow
        icon="trash-2"
        title={t('account.deletion.action')}
        titleColor="danger"
        subtitle={isOnline ? undefined : t('common.needsConnection')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        isOpen={isConfirming}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        isDestructive
        mutation={deleteAccount}
        onConfirm={() =>
          deleteAccount.mutate({
            params: { query: { messages: shouldEraseMessages ? 'erase' : 'anonymize' } },
          })
        }
        onCancel={() => setIsConfirming(false)}
      >
        <View style={styles.fullWidth}>
          <SwitchRow
            title={t('account.deletion.eraseMessages')}
            subtitle={t('account.deletion.eraseMessagesDetail')}
            value={shouldEraseMessages}
            onValueChange={setShouldEraseMessages}
          />
        </View>
      </MutationDialog>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.page } });
