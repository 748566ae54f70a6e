import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useJoinByCode } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { useMirroredState } from '@/features/common/useMirroredState';
import { parseInviteCode } from '@/game/leagues';
import { RULES } from '@/game/rules';
import { fonts, spacing } from '@/theme';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { openLeague } from './navigation';

interface JoinFormProps {
  initialCode: string;
  onChange: (code: string) => void;
  onJoined: (league: League) => void;
}

function JoinForm({ initialCode, onChange, onJoined }: JoinFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useMirroredState(initialCode, onChange);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const joinLeague = useJoinByCode();
  const joinError = useErrorMessage(joinLeague.error);
  const isComplete = code.length === RULES.INVITE_CODE_LENGTH;

  function changeCode(text: string) {
    setCode(parseInviteCode(text));
    setHasSubmitted(false);
  }

  function submitCode() {
    setHasSubmitted(true);
    if (isComplete && !joinLeague.isPending) joinLeague.mutate({ body: { code } }, { onSuccess: onJoined });
  }

  const error = isComplete ? joinError : t('leagues.join.lengthError');
  return (
    <Column inset gap="md">
      <TextField
        label={t('leagues.invite.code')}
        hint={t('leagues.join.hint')}
        error={hasSubmitted ? error : undefined}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={styles.code}
      />
      <SubmitButton label={t('leagues.join.submit')} isLoading={joinLeague.isPending} onPress={submitCode} />
    </Column>
  );
}

/** Keeps the typed code when it is dismissed. */
export function JoinSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');

  function handleJoined({ id }: League) {
    Keyboard.dismiss();
    playSuccessHaptic();
    setDraft('');
    onClose();
    openLeague(id);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('leagues.join.title')}
      message={t('leagues.join.message')}
    >
      <JoinForm initialCode={draft} onChange={setDraft} onJoined={handleJoined} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: fonts.mono,
    fontSize: 24,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
