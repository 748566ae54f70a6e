import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { sendMessage } from '@/api/chatMessages';
import { useChatStatus } from '@/api/chatSocket';
import { useIsOnline } from '@/api/connection';
import { countCodePoints } from '@/game/chatRows';
import { RULES } from '@/game/rules';
import { setDraft, useChatOutboxStore } from '@/stores/chatOutbox';
import { createThemedStyles, fonts, radius, spacing, useColors } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Banner, useAnnouncement } from '@/ui/Messages';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const COUNTER_THRESHOLD = RULES.MAX_MESSAGE_LENGTH - 50;
const CONTROL_SIZE = 48;
const MAX_INPUT_HEIGHT = 132;

function LengthCounter({ length }: { length: number }) {
  const { t } = useTranslation();
  const isTooLong = length > RULES.MAX_MESSAGE_LENGTH;
  useAnnouncement(isTooLong ? t('errors.too_long') : undefined);
  return (
    <Row justify="flex-end" wrap>
      {isTooLong && (
        <Text variant="caption" color="danger">
          {t('errors.too_long')}
        </Text>
      )}
      <Text variant="smallNumber" color={isTooLong ? 'danger' : 'textSecondary'}>
        {t('chat.composer.counter', { length })}
      </Text>
    </Row>
  );
}

export function Composer({ leagueId, canSend }: { leagueId: string; canSend: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const draft = useChatOutboxStore(({ drafts }) => drafts[leagueId] ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const isOnline = useIsOnline();
  // Offline, the screen has a banner of its own.
  const isReconnecting = useChatStatus() === 'interrupted' && isOnline;
  const isEditable = isOnline && !isReconnecting;
  const text = draft.trim();
  const length = countCodePoints(text);
  useAnnouncement(isReconnecting ? t('chat.reconnecting') : undefined);

  function sendDraft() {
    sendMessage(leagueId, text);
    setDraft(leagueId, '');
  }

  return (
    <Column inset gap="sm" style={styles.composer}>
      {isReconnecting && <Banner icon="wifi-off" color="textSecondary" message={t('chat.reconnecting')} />}
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} />}
      <Row gap="md" align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t(isEditable ? 'chat.composer.label' : 'chat.composer.offline')}
          placeholderTextColor={colors.textSecondary}
          editable={isEditable}
          value={draft}
          onChangeText={(value) => setDraft(leagueId, value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput, !isEditable && styles.disabledInput]}
        />
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!canSend || !isEditable || length === 0 || length > RULES.MAX_MESSAGE_LENGTH}
          onPress={sendDraft}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" color="textOnAccent" />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: fonts.sans,
    fontSize: 16,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedInput: { borderColor: colors.textPrimary },
  disabledInput: { color: colors.textSecondary, backgroundColor: colors.background },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.control,
  },
}));
