import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage, ReactionEmoji } from '@/api/schema.generated';
import { getReaction, REACTION_EMOJIS } from '@/game/chatHistory';
import { useFormat } from '@/i18n/useFormat';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export interface MessageHandlers {
  onReact: (message: ChatMessage, emoji: ReactionEmoji) => void;
  onOpenMenu: (message: ChatMessage) => void;
}

interface ReactionsProps extends Pick<MessageHandlers, 'onReact'> {
  message: ChatMessage;
}

/** The counts under a message. A tap adds or removes the player's own reaction. */
export function ReactionPills({ message, onReact }: ReactionsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  if (message.reactions.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.pills}>
      {message.reactions.map(({ emoji, count, isOwn }) => (
        <Touchable
          key={emoji}
          aria-label={t(isOwn ? 'chat.reactions.ownCount' : 'chat.reactions.count', { emoji, count })}
          onPress={() => onReact(message, emoji)}
        >
          <Row gap="xs" style={[styles.frame, styles.pill, isOwn && styles.own]}>
            <Text variant="caption">{emoji}</Text>
            <Text variant={isOwn ? 'captionStrong' : 'caption'}>{formatNumber(count)}</Text>
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}

export function ReactionPicker({ message, onReact }: ReactionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {REACTION_EMOJIS.map((emoji) => {
        const { isOwn } = getReaction(message, emoji);
        return (
          <Touchable
            key={emoji}
            aria-label={t(isOwn ? 'chat.reactions.remove' : 'chat.reactions.add', { emoji })}
            onPress={() => onReact(message, emoji)}
            style={[styles.frame, styles.choice, isOwn && styles.own]}
          >
            <Text variant="heading" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A pill is shorter than its touch target, whose spare height would read as a gap.
  pills: { maxWidth: '100%', rowGap: 0, marginTop: -spacing.xs, marginBottom: -spacing.xs },
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: MIN_TOUCH_SIZE },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  choice: { flex: 1, maxWidth: 52, aspectRatio: 1, alignItems: 'center', backgroundColor: colors.surface },
  own: { backgroundColor: colors.selectedBackground, borderColor: colors.cardBorder },
}));
