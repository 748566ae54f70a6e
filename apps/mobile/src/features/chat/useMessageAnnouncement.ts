import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '@/api/schema.generated';
import { useOwnUserId } from '@/features/members/useOwnUserId';
import { useAnnouncement } from '@/ui/Messages';

/** Has a screen reader say `newestMessage` if another member posted it after the chat opened. */
export function useMessageAnnouncement(newestMessage: ChatMessage | undefined): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const ownUserId = useOwnUserId();
  const { sequenceNumber = 0, author, text } = newestMessage ?? {};
  const [initialSequenceNumber] = useState(sequenceNumber);
  const isIncoming = sequenceNumber > initialSequenceNumber && author?.userId !== ownUserId;
  useAnnouncement(
    isFocused && isIncoming && author && text
      ? t('chat.actions.excerpt', { pseudo: author.pseudo, text })
      : undefined,
  );
}
