import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '@/features/common/MutationDialog';
import type { en } from '@/i18n/en';
import { showNotice } from '@/stores/notices';
import type { IconName } from '@/ui/Icon';
import { MenuRow } from '@/ui/ListRow';

type Action = keyof typeof en.operator.actions;

interface ConfirmationProps {
  /** Selects the texts. */
  action: Action;
  /** The record that the action concerns. */
  name: string;
  mutation: ComponentProps<typeof MutationDialog>['mutation'] & {
    mutate: (input: undefined, options: { onSuccess: () => void }) => void;
  };
  /** By default, shows `notice`. */
  onDone?: (notice: string) => void;
}

/** Asks before an irreversible mutation, and shows the server's reason if it is refused. */
export function ActionDialog({
  action,
  name,
  mutation,
  onDone,
  isOpen,
  onClose,
}: ConfirmationProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  function handleSuccess() {
    const notice = t(`operator.actions.${action}.done`);
    onClose();
    if (onDone) onDone(notice);
    else showNotice('success', notice);
  }

  return (
    <MutationDialog
      isDestructive
      isOpen={isOpen}
      title={t(`operator.actions.${action}.question`)}
      message={t(`operator.actions.${action}.consequence`, { name })}
      confirmLabel={t(`operator.actions.${action}.confirm`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}

/** A menu row that opens an ActionDialog. */
export function ConfirmRow({
  icon = 'trash-2',
  ...props
}: ConfirmationProps & { action: Exclude<Action, 'removeManager'>; icon?: IconName }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        title={t(`operator.actions.${props.action}.label`)}
        titleColor="danger"
        onPress={() => setIsOpen(true)}
      />
      <ActionDialog {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
