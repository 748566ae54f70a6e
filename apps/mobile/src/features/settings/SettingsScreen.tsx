import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES } from '@/features/account/language';
import { Screen } from '@/features/common/Screen';
import { useFormat } from '@/i18n/useFormat';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { RadioRow, RowText } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { PseudoRow } from './PseudoRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const currentLocale = useFormat().locale;
  return (
    <Screen label={t('common.tabs.profile')}>
      <ScrollContent>
        <PageTitle title={t('account.settings.title')} />
        <SectionHeader label={t('account.settings.language')} />
        {LANGUAGES.map(({ locale, name }) => (
          <RadioRow key={locale} isSelected={locale === currentLocale} onPress={() => chooseLanguage(locale)}>
            <RowText title={name} />
          </RadioRow>
        ))}
        <SectionHeader label={t('account.settings.account')} />
        <PseudoRow />
        <SignOutRow />
      </ScrollContent>
    </Screen>
  );
}
