import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRequestCode } from '@/api/auth';
import { Screen } from '@/features/common/Screen';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { isPlausibleEmail } from '@/game/accountForms';
import { useFormat } from '@/i18n/useFormat';
import { usePendingLinkStore } from '@/stores/pendingLink';
import { createThemedStyles, spacing, useIsNarrowScreen } from '@/theme';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Wordmark } from '@/ui/artwork/Wordmark';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TextLink } from '@/ui/TextLink';
import { chooseLanguage, LANGUAGES } from './language';
import { ProviderSignIn } from './ProviderSignIn';
import { PublicPageLink } from './PublicPageLinks';

/** On a shorter screen the artwork shrinks, to bring the ways of signing in into view. */
const TALL_SCREEN_HEIGHT = 800;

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
  const isNarrowScreen = useIsNarrowScreen();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const hasInvite = usePendingLinkStore(({ path }) => path?.startsWith('/invite/'));
  return (
    <Screen isRoot action={<LanguageSwitch />}>
      <ScrollContent>
        <Column inset gap="sm" align="center" style={styles.heading}>
          <Wordmark size="large" />
          <Text variant={isNarrowScreen ? 'subheading' : 'heading'} align="center">
            {t('account.welcome.tagline')}
          </Text>
        </Column>
        <View style={styles.artwork}>
          <StageProfile type="mountain" stageNumber={14} height={isTallScreen ? 160 : 72} />
        </View>
        {hasInvite && (
          <Column inset style={styles.invite}>
            <Banner icon="users" message={t('account.welcome.invite')} />
          </Column>
        )}
        <EmailForm />
        <ProviderSignIn />
        <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
          {t('account.welcome.free')}
        </Text>
        <Row inset wrap gap="lg" justify="center" style={styles.links}>
          <TextLink label={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
          <PublicPageLink page="terms" />
          <PublicPageLink page="privacy" />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  languages: { flexDirection: 'row', marginRight: spacing.md },
  heading: { paddingVertical: spacing.md },
  invite: { paddingBottom: spacing.lg },
  footnote: { paddingTop: spacing.lg, paddingHorizontal: spacing.page },
  links: { rowGap: 0 },
  artwork: {
    marginBottom: spacing.xl,
    paddingRight: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.textPrimary,
  },
}));
