import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { openMember } from '@/features/leagues/navigation';
import type { MessageRow } from '@/game/chatRows';
import { useFormat } from '@/i18n/useFormat';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Avatar } from '@/ui/Avatar';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { AVATAR_SIZE, Bubble } from './Bubble';
import { LongPressTarget } from './LongPressTarget';
import { type MessageHandlers, ReactionPills } from './Reactions';

function AuthorAvatar({ message: { author, leagueId } }: { message: ChatMessage }) {
  const { t } = useTranslation();
  if (!author) return <Avatar name="?" size={AVATAR_SIZE} />;
  return (
    <Touchable
      aria-label={t('chat.openAuthor', { pseudo: author.pseudo })}
      onPress={() => openMember(leagueId, author.userId)}
      style={styles.avatarButton}
    >
      <RemoteAvatar name={author.pseudo} imagePath={author.avatarUrl} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export function MessageItem({ row, onReact, onOpenMenu }: MessageHandlers & { row: MessageRow }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { message, isOwn, isFirstOfGroup, isLastOfGroup } = row;
  const { text } = message;
  const pseudo = isOwn ? t('common.you') : (message.author?.pseudo ?? t('chat.formerPlayer'));
  const time = formatDate(message.createdAt, 'time');
  // The bubble's label already gives a screen reader the author and the time.
  const hasLabel = text !== null;
  const timeText = (
    <Text variant="caption" color="textSecondary" aria-hidden={hasLabel}>
      {time}
    </Text>
  );
  const bubble = <Bubble text={text} isOwn={isOwn} />;

  return (
    <View style={[styles.item, isFirstOfGroup && styles.firstOfGroup]}>
      <View style={styles.gutter}>{!isOwn && isFirstOfGroup && <AuthorAvatar message={message} />}</View>
      <Column
        fill
        align={isOwn ? 'flex-end' : 'flex-start'}
        style={isOwn ? styles.ownColumn : styles.otherColumn}
      >
        {!isOwn && isFirstOfGroup && (
          <Row wrap gap="xs" aria-hidden={hasLabel} style={styles.heading}>
            <Text variant="captionStrong" style={styles.pseudo}>
              {pseudo}
            </Text>
            {timeText}
          </Row>
        )}
        {text === null ? (
          bubble
        ) : (
          <LongPressTarget
            label={t('chat.messageLabel', { pseudo, time, text })}
            onLongPress={() => onOpenMenu(message)}
          >
            {bubble}
          </LongPressTarget>
        )}
        <ReactionPills message={message} onReact={onReact} />
        {isOwn && isLastOfGroup && timeText}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  firstOfGroup: { paddingTop: spacing.md },
  gutter: { width: MIN_TOUCH_SIZE },
  avatarButton: { justifyContent: 'flex-start' },
  ownColumn: { marginLeft: spacing.lg },
  otherColumn: { marginRight: spacing.xl },
  heading: { maxWidth: '100%', rowGap: 0, paddingBottom: spacing.xs },
  pseudo: { flexShrink: 1 },
});
