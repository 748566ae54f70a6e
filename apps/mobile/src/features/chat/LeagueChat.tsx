import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useToggleReaction } from '@/api/chatMessages';
import type { ChatMessage, League, ReactionEmoji } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { showErrorNotice } from '@/features/common/showErrorNotice';
import { type ChatHistory, getReaction, replaceReaction, toggleReaction } from '@/game/chatHistory';
import { playSelectionHaptic } from '@/ui/haptics';
import { ChatSkeleton, PlaceholderArea } from './ChatPlaceholders';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu, type MessageOverlay } from './MessageMenu';
import { useLiveHistory } from './useLiveHistory';
import { useMessageAnnouncement } from './useMessageAnnouncement';

function Conversation({ league, history }: { league: League; history: ChatHistory }) {
  const reactionMutation = useToggleReaction();
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage>();
  const [overlay, setOverlay] = useState<MessageOverlay>();

  const pendingToggle = reactionMutation.isPending ? reactionMutation.variables : undefined;
  const messages = history.messages.map((message) =>
    message.id === pendingToggle?.messageId
      ? replaceReaction(message, pendingToggle.expectedReaction)
      : message,
  );

  useMessageAnnouncement(messages.at(-1));

  function reactToMessage(message: ChatMessage, emoji: ReactionEmoji) {
    playSelectionHaptic();
    reactionMutation.mutate(
      { messageId: message.id, expectedReaction: toggleReaction(getReaction(message, emoji)) },
      { onError: showErrorNotice },
    );
  }

  function openMenu(message: ChatMessage) {
    playSelectionHaptic();
    setSelectedMessage(message);
    setOverlay('menu');
  }

  return (
    <>
      <MessageList
        leagueId={league.id}
        history={{ ...history, messages }}
        onReact={reactToMessage}
        onOpenMenu={openMenu}
      />
      {selectedMessage && (
        <MessageMenu
          league={league}
          message={messages.find(({ id }) => id === selectedMessage.id) ?? selectedMessage}
          overlay={overlay}
          onOverlayChange={setOverlay}
          onReact={reactToMessage}
        />
      )}
    </>
  );
}

/** Must be a direct child of `Screen`, from whose top edge the keyboard's overlap is measured. */
export function LeagueChat({ league }: { league: League }) {
  const historyQuery = useLiveHistory(league);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.chat}>
      {historyQuery.data ? (
        <Conversation key={league.id} league={league} history={historyQuery.data} />
      ) : (
        <PlaceholderArea>
          <QueryFallback query={historyQuery} skeleton={<ChatSkeleton />} />
        </PlaceholderArea>
      )}
      <Composer leagueId={league.id} canSend={historyQuery.data !== undefined} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
