import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLoadOlderMessages } from '@/api/chatHistory';
import { useOwnUserId } from '@/features/members/useOwnUserId';
import type { ChatHistory } from '@/game/chatHistory';
import { type ChatRow, listChatRows } from '@/game/chatRows';
import { useChatOutboxStore } from '@/stores/chatOutbox';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing, useColors } from '@/theme';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { List } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { EmptyChat } from './ChatPlaceholders';
import { DaySeparator } from './DaySeparator';
import { MessageItem } from './MessageItem';
import { OutgoingItem } from './OutgoingItem';
import type { MessageHandlers } from './Reactions';
import { RecapCard } from './RecapCard';
import { useAutoScroll } from './useAutoScroll';

function ChatItem({ row, ...handlers }: MessageHandlers & { row: ChatRow }) {
  switch (row.type) {
    case 'day':
      return <DaySeparator time={row.createdAt} />;
    case 'recap':
      return <RecapCard message={row.message} recap={row.recap} {...handlers} />;
    case 'message':
      return <MessageItem row={row} {...handlers} />;
    case 'outgoing':
      return <OutgoingItem message={row.outgoingMessage} />;
  }
}

interface HistoryStartProps {
  isComplete: boolean;
  isLoading: boolean;
  onLoad: () => void;
}

/** What is above the oldest loaded message. */
function HistoryStart({ isComplete, isLoading, onLoad }: HistoryStartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (isLoading) return <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />;
  if (isComplete) return null;
  return <Button variant="plain" icon="refresh-cw" label={t('chat.loadOlder')} onPress={onLoad} />;
}

function ScrollToEndButton({
  newMessageCount: count,
  onPress,
}: {
  newMessageCount: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = count > 0 ? t('chat.newMessages', { count }) : t('chat.scrollToEnd');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.endButton, count > 0 && styles.accentButton]}
    >
      {count > 0 && (
        <Text variant="captionStrong" color="textOnAccent">
          {label}
        </Text>
      )}
      <Icon name="arrow-down" size={18} color={count > 0 ? 'textOnAccent' : 'textPrimary'} />
    </Touchable>
  );
}

interface MessageListProps extends MessageHandlers {
  leagueId: string;
  history: ChatHistory;
}

export function MessageList({ leagueId, history, ...handlers }: MessageListProps) {
  const styles = useStyles();
  const ownUserId = useOwnUserId();
  const olderRequest = useLoadOlderMessages(leagueId);

  const { messages, olderCursor } = history;
  const outbox = useChatOutboxStore((state) => state.messages);
  const outgoingMessages = outbox.filter((message) => message.leagueId === leagueId);
  const rows = listChatRows({
    messages,
    outgoingMessages,
    ownUserId,
    hasOlderMessages: olderCursor !== null,
  });
  const { listProps, lastSeenNumber, scrollToEnd } = useAutoScroll(
    messages.at(-1)?.sequenceNumber,
    outgoingMessages.at(-1)?.id,
  );

  function loadOlderMessages() {
    if (olderCursor !== null && !olderRequest.isPending) olderRequest.mutate(history);
  }

  if (rows.length === 0 && olderCursor === null) return <EmptyChat />;
  return (
    <Column fill>
      <List
        {...listProps}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <ChatItem row={item} {...handlers} />}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.historyStart}>
            <HistoryStart
              isComplete={olderCursor === null}
              isLoading={olderRequest.isPending}
              onLoad={loadOlderMessages}
            />
          </View>
        }
      />
      {lastSeenNumber !== undefined && (
        <ScrollToEndButton
          newMessageCount={messages.filter(({ sequenceNumber }) => sequenceNumber > lastSeenNumber).length}
          onPress={scrollToEnd}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: spacing.md },
  // A constant height, so that a change of state does not move the messages.
  historyStart: { height: 48, justifyContent: 'flex-end' },
  endButton: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  accentButton: { paddingHorizontal: spacing.lg, backgroundColor: colors.accent, borderColor: colors.accent },
}));
