import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestCode, useVerifyCode } from '@/api/auth';
import { Screen } from '@/features/common/Screen';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { RULES } from '@/game/rules';
import { useFormat } from '@/i18n/useFormat';
import { showNotice } from '@/stores/notices';
import { getServerTime, useServerClock } from '@/stores/serverClock';
import { fonts } from '@/theme';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { TextField } from '@/ui/TextField';

const RESEND_DELAY_MS = 30_000;

function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const requestCode = useRequestCode();
  const error = useErrorMessage(requestCode.error);
  const [sentAt, setSentAt] = useState(getServerTime);
  const seconds = useServerClock((time) => Math.max(0, Math.ceil((sentAt + RESEND_DELAY_MS - time) / 1000)));

  function handleSuccess() {
    setSentAt(getServerTime());
    showNotice('success', t('account.code.resent'));
    onResent();
  }

  return (
    <>
      <Button
        variant="plain"
        label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
        disabled={seconds > 0}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ body: { email, locale } }, { onSuccess: handleSuccess })}
      />
      <ErrorText message={error} />
    </>
  );
}

export function CodeScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const error = useErrorMessage(verifyCode.error);

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, RULES.SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === RULES.SIGN_IN_CODE_LENGTH) verifyCode.mutate({ body: { email, code: digits } });
    else verifyCode.reset();
  }

  return (
    <Screen label={t('account.code.label')}>
      <ScrollContent>
        <PageTitle title={t('account.code.title')} subtitle={t('account.code.message', { email })} />
        <Column inset gap="md">
          <TextField
            label={t('account.code.field')}
            error={error}
            value={code}
            onChangeText={changeCode}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
          />
          <Button
            label={t('account.code.submit')}
            disabled={code.length < RULES.SIGN_IN_CODE_LENGTH}
            isLoading={verifyCode.isPending}
            onPress={() => verifyCode.mutate({ body: { email, code } })}
          />
          <ResendButton email={email} onResent={() => changeCode('')} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: fonts.mono, fontSize: 28, letterSpacing: 12, textAlign: 'center' },
});
