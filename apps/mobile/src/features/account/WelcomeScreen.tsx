import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCode } from '@/api/auth';
import { Screen } from '@/features/common/Screen';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { isPlausibleEmail } from '@/game/accountForms';
import { useFormat } from '@/i18n/useFormat';
import { createThemedStyles, spacing } from '@/theme';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Wordmark } from '@/ui/artwork/Wordmark';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column } from '@/ui/Layout';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TextLink } from '@/ui/TextLink';
import { chooseLanguage, LANGUAGES } from './language';

function LanguageSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentLocale = useFormat().locale;
  return (
    <View role="radiogroup" aria-label={t('account.settings.language')} style={styles.languages}>
      {LANGUAGES.map(({ locale, name }) => (
        <Chip
          key={locale}
          label={locale.toUpperCase()}
          aria-label={name}
          isSelected={locale === currentLocale}
          onPress={() => chooseLanguage(locale)}
        />
      ))}
    </View>
  );
}

function EmailForm() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [email, setEmail] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const requestCode = useRequestCode();
  const requestError = useErrorMessage(requestCode.error);

  function submitEmail() {
    setIsInvalid(!isPlausibleEmail(email));
    if (!isPlausibleEmail(email) || requestCode.isPending) return;
    const params = { email: email.trim() };
    requestCode.mutate(
      { body: { ...params, locale } },
      { onSuccess: () => router.push({ pathname: '/code', params }) },
    );
  }

  return (
    <Column inset gap="md">
      <TextField
        label={t('account.welcome.email')}
        placeholder={t('account.welcome.emailPlaceholder')}
        error={isInvalid ? t('account.welcome.invalidEmail') : requestError}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button label={t('account.welcome.sendCode')} isLoading={requestCode.isPending} onPress={submitEmail} />
    </Column>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen isRoot action={<LanguageSwitch />}>
      <ScrollContent>
        <Column inset gap="sm" align="center" style={styles.heading}>
          <Wordmark size="large" />
          <Text variant="heading" align="center">
            {t('account.welcome.tagline')}
          </Text>
        </Column>
        <View style={styles.artwork}>
          <StageProfile type="mountain" stageNumber={14} height={160} />
        </View>
        <EmailForm />
        <Column inset align="center" style={styles.heading}>
          <Text variant="caption" color="textSecondary">
            {t('account.welcome.free')}
          </Text>
          <TextLink label={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  languages: { flexDirection: 'row', marginRight: spacing.md },
  heading: { paddingTop: spacing.page, paddingBottom: spacing.md },
  artwork: {
    marginBottom: spacing.xl,
    paddingRight: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.textPrimary,
  },
}));
