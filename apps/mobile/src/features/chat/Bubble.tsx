import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { splitLinks } from '@/game/messageLinks';
import { createThemedStyles, fonts, radius, spacing } from '@/theme';
import { Text } from '@/ui/Text';
import { useOpenLink } from './useOpenLink';

export const AVATAR_SIZE = 34;
const BUBBLE_RADIUS = 12;

/** `text` is null for a deleted message. */
export function Bubble({ text, isOwn }: { text: string | null; isOwn: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const shape = [styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner];

  if (text === null)
    return (
      <View style={shape}>
        <Text color="textSecondary" style={styles.removedText}>
          {t('chat.removed')}
        </Text>
      </View>
    );
  return (
    <View style={[shape, isOwn && styles.ownColors]}>
      <Text color={isOwn ? 'background' : 'textPrimary'}>
        {splitLinks(text).map(({ text: partText, url }, index) =>
          url === undefined ? (
            partText
          ) : (
            <Text
              key={index}
              role="link"
              color={isOwn ? 'background' : 'info'}
              onPress={() => openLink(url)}
              style={styles.link}
            >
              {partText}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    // Stacked combining marks would otherwise draw over other messages.
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: BUBBLE_RADIUS,
  },
  otherCorner: { borderTopLeftRadius: radius.control },
  ownCorner: { borderTopRightRadius: radius.control },
  ownColors: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  removedText: { fontFamily: fonts.sansItalic },
  link: { textDecorationLine: 'underline' },
}));
