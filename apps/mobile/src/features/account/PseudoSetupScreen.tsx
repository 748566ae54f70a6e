import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { Screen } from '@/features/common/Screen';
import { PageTitle } from '@/ui/Labels';
import { ScrollContent } from '@/ui/Scrollables';
import { TextLink } from '@/ui/TextLink';
import { PseudoForm } from './PseudoForm';

export function PseudoSetupScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen isRoot label={t('account.pseudo.label')}>
      <ScrollContent>
        <PageTitle title={t('account.pseudo.title')} subtitle={t('account.pseudo.message')} />
        <PseudoForm submitLabel={t('account.pseudo.submit')} />
        <TextLink label={t('account.pseudo.useOtherAccount')} onPress={signOut.mutate} />
      </ScrollContent>
    </Screen>
  );
}
