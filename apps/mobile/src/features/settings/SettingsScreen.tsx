import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseLanguage, LANGUAGES } from '@/features/account/language';
import { PublicPageRow } from '@/features/account/PublicPageLinks';
import { AvatarPicker } from '@/features/avatar/AvatarPicker';
import { Screen } from '@/features/common/Screen';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { Wordmark } from '@/ui/artwork/Wordmark';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow, RadioRow, RowText } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NotificationSettings } from './NotificationSettings';
import { PseudoRow } from './PseudoRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const currentLocale = useFormat().locale;
  return (
    <Screen label={t('common.tabs.profile')}>
      <ScrollContent>
        <PageTitle title={t('account.settings.title')} />
        <Column gap="sm">
          <AvatarPicker />
          <PseudoRow />
        </Column>

        <SectionHeader label={t('account.settings.language')} />
        <View role="radiogroup" aria-label={t('account.settings.language')}>
          {LANGUAGES.map(({ locale, name }) => (
            <RadioRow
              key={locale}
              isSelected={locale === currentLocale}
              onPress={() => chooseLanguage(locale)}
            >
              <RowText title={name} />
            </RadioRow>
          ))}
        </View>

        <NotificationSettings />

        <SectionHeader label={t('account.settings.about')} />
        <PublicPageRow page="support" />
        <PublicPageRow page="terms" />
        <PublicPageRow page="privacy" />

        <SectionHeader label={t('account.settings.account')} />
        <MenuRow
          icon="slash"
          title={t('chat.blocked.title')}
          onPress={() => router.push('/blocked-players')}
        />
        <SignOutRow />
        <DeleteAccountRow />

        <Column align="center" style={styles.footer}>
          <Wordmark size="small" />
          <Text variant="caption" color="textSecondary">
            {t('account.settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xxl } });
