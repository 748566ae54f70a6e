import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteMessage } from '@/api/chatMessages';
import type { ChatMessage, League } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { RemoveMemberDialog } from '@/features/members/RemoveMemberDialog';
import { useOwnUserId } from '@/features/members/useOwnUserId';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { getMessagePermissions } from '@/game/chatRows';
import { splitLinks } from '@/game/messageLinks';
import { useFormat } from '@/i18n/useFormat';
import { showNotice } from '@/stores/notices';
import { spacing } from '@/theme';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { type MessageHandlers, ReactionPicker } from './Reactions';
import { useOpenLink } from './useOpenLink';

export type MessageOverlay = 'menu' | 'report' | 'block' | 'delete' | 'ban' | undefined;

interface ModerationRowsProps {
  league: League;
  message: ChatMessage;
  onOverlayChange: (overlay: MessageOverlay) => void;
}

/** Links are listed too, because a screen reader cannot reach them inside a bubble. */
function TextActionRows({ text, onDone }: { text: string; onDone: () => void }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const urls = new Set(splitLinks(text).flatMap(({ url }) => url ?? []));

  async function copyText() {
    onDone();
    if (await setStringAsync(text)) showNotice('success', t('chat.actions.copied'));
  }

  return (
    <>
      {[...urls].map((url) => (
        <MenuRow
          key={url}
          icon="external-link"
          title={t('chat.actions.openLink')}
          subtitle={url}
          onPress={() => {
            onDone();
            openLink(url);
          }}
        />
      ))}
      <MenuRow icon="copy" title={t('chat.actions.copy')} onPress={() => void copyText()} />
    </>
  );
}

function ModerationRows({ league, message, onOverlayChange }: ModerationRowsProps) {
  const { t } = useTranslation();
  const { canReport, canBlock, canDelete, canBan } = getMessagePermissions(league, message, useOwnUserId());
  const pseudo = message.author?.pseudo;
  return (
    <>
      {canReport && (
        <MenuRow
          icon="flag"
          title={t('chat.actions.reportMessage')}
          onPress={() => onOverlayChange('report')}
        />
      )}
      {canBlock && (
        <MenuRow
          icon="slash"
          title={t('chat.actions.block', { pseudo })}
          onPress={() => onOverlayChange('block')}
        />
      )}
      {canDelete && (
        <MenuRow
          icon="trash-2"
          title={t('chat.actions.delete')}
          titleColor="danger"
          onPress={() => onOverlayChange('delete')}
        />
      )}
      {canBan && (
        <MenuRow
          icon="user-x"
          title={t('chat.actions.ban', { pseudo })}
          titleColor="danger"
          onPress={() => onOverlayChange('ban')}
        />
      )}
    </>
  );
}

function DeleteDialog({
  messageId,
  isOpen,
  onClose,
}: {
  messageId: string;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const deleteMessage = useDeleteMessage();
  return (
    <MutationDialog
      isDestructive
      isOpen={isOpen}
      mutation={deleteMessage}
      title={t('chat.deletion.title')}
      message={t('chat.deletion.message')}
      confirmLabel={t('chat.deletion.confirm')}
      onConfirm={() => deleteMessage.mutate(messageId, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

interface MessageMenuProps extends ModerationRowsProps, Pick<MessageHandlers, 'onReact'> {
  overlay: MessageOverlay;
}

/** The sheet that a long press opens, and the dialogs that it leads to. */
export function MessageMenu({ league, message, overlay, onOverlayChange, onReact }: MessageMenuProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { id, author, text } = message;
  const pseudo = author?.pseudo ?? t('chat.formerPlayer');
  const closeOverlay = () => onOverlayChange(undefined);

  return (
    <>
      <Sheet
        isOpen={overlay === 'menu' && !message.isDeleted}
        onClose={closeOverlay}
        label={formatDate(message.createdAt, 'dateTime')}
        title={t('chat.actions.title')}
      >
        {text !== null && (
          <Text color="textSecondary" numberOfLines={2} style={styles.excerpt}>
            {t('chat.actions.excerpt', { pseudo, text })}
          </Text>
        )}
        <ReactionPicker
          message={message}
          onReact={(_, emoji) => {
            closeOverlay();
            onReact(message, emoji);
          }}
        />
        {text !== null && <TextActionRows text={text} onDone={closeOverlay} />}
        <ModerationRows league={league} message={message} onOverlayChange={onOverlayChange} />
      </Sheet>
      <ReportSheet
        target={{ kind: 'message', id, name: pseudo }}
        isOpen={overlay === 'report'}
        onClose={closeOverlay}
      />
      <DeleteDialog messageId={id} isOpen={overlay === 'delete'} onClose={closeOverlay} />
      {author && <BlockDialog player={author} isOpen={overlay === 'block'} onClose={closeOverlay} />}
      {author && (
        <RemoveMemberDialog
          kind="ban"
          leagueId={league.id}
          member={author}
          isOpen={overlay === 'ban'}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: spacing.page, marginTop: -spacing.sm, marginBottom: spacing.lg },
});
