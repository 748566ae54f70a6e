import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { signInWithApple, signInWithGoogle, useProviderSignIn } from '@/api/auth';
import { ApiError } from '@/api/errors';
import { useAdapters } from '@/device/adapters';
import { useFormat } from '@/i18n/useFormat';
import { spacing, useColors } from '@/theme';
import { Column, Row } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';
import { Text } from '@/ui/Text';
import { GoogleButton } from './GoogleButton';

/** The Apple and Google buttons that this phone and this build support. */
export function ProviderSignIn() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const colors = useColors();
  const { appleSignIn, googleSignIn } = useAdapters();
  const { startSignIn, isPending, error } = useProviderSignIn();
  if (!appleSignIn && !googleSignIn) return null;
  const errorCode = error instanceof ApiError ? error.code : 'identity_provider_unavailable';

  return (
    <Column inset gap="sm">
      <Row justify="center" style={styles.separator}>
        {isPending && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        <Text variant="label" color="textSecondary" aria-live="polite">
          {t(isPending ? 'account.welcome.signingIn' : 'account.welcome.or')}
        </Text>
      </Row>
      {appleSignIn && (
        <appleSignIn.Button onPress={() => startSignIn(() => signInWithApple(appleSignIn, locale))} />
      )}
      {googleSignIn && (
        <GoogleButton onPress={() => startSignIn(() => signInWithGoogle(googleSignIn, locale))} />
      )}
      <ErrorText message={error ? t(`errors.${errorCode}`) : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({ separator: { minHeight: spacing.xl, marginTop: spacing.sm } });
