import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useErrorMessage } from './useErrorMessage';

interface MutationDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'error' | 'isLoading'> {
  mutation: { isPending: boolean; error: unknown; reset: () => void };
}

/** A ConfirmDialog that shows the progress and the error of `mutation`, and stays open until it settles. */
export function MutationDialog({ mutation, onCancel, ...props }: MutationDialogProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = useErrorMessage(mutation.error);

  function cancelDialog() {
    if (mutation.isPending) return;
    mutation.reset();
    onCancel();
  }

  return (
    <ConfirmDialog
      error={isOnline ? error : t('common.needsConnection')}
      isLoading={mutation.isPending}
      onCancel={cancelDialog}
      {...props}
    />
  );
}
