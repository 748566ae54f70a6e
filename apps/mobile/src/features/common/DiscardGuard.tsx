import { type NavigationAction, useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

export interface DiscardGuard {
  isAsking: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
  /** Call it before navigating away after a save. */
  allowExit: () => void;
}

/** While `isDirty`, holds back every way of leaving the screen, gestures included, for DiscardDialog to ask. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isAsking: blockedAction !== null,
    confirmExit() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelExit: () => setBlockedAction(null),
    allowExit() {
      isExitAllowedRef.current = true;
    },
  };
}

export function DiscardDialog({ guard, message }: { guard: DiscardGuard; message?: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      isOpen={guard.isAsking}
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={guard.confirmExit}
      onCancel={guard.cancelExit}
    />
  );
}
