import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { AvatarPicker } from '@/features/avatar/AvatarPicker';
import { Screen } from '@/features/common/Screen';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { PseudoForm } from './PseudoForm';
import { PublicPageLink } from './PublicPageLinks';

export function PseudoSetupScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen isRoot label={t('account.pseudo.label')}>
      <ScrollContent>
        <PageTitle title={t('account.pseudo.title')} subtitle={t('account.pseudo.message')} />
        <Column gap="lg">
          <AvatarPicker />
          <PseudoForm submitLabel={t('account.pseudo.submit')} />
          <Column inset>
            <Text variant="caption" color="textSecondary" align="center">
              {t('account.pseudo.terms')}
            </Text>
            <Row wrap gap="lg" justify="center">
              <PublicPageLink page="terms" />
              <PublicPageLink page="privacy" />
            </Row>
          </Column>
          <Button
            variant="plain"
            label={t('account.pseudo.useOtherAccount')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
