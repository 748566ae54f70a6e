// The dev server's verifier takes an e-mail address as the identity token.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import type { AppleSignIn } from '@/device/appleSignIn';
import type { GoogleSignIn } from '@/device/googleSignIn';
import { useIsDarkTheme } from '@/theme';
import { BrandButton } from '@/ui/BrandButton';

/** Imitates the button that iOS draws. */
function AppleButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const [background, text] = useIsDarkTheme() ? ['white', 'black'] : ['black', 'white'];
  return (
    <BrandButton
      label={t('account.welcome.continueWith', { provider: 'Apple' })}
      logo={<Ionicons name="logo-apple" size={20} color={text} aria-hidden />}
      colors={{ background, border: background, text }}
      onPress={onPress}
    />
  );
}

export const previewAppleSignIn: AppleSignIn = {
  Button: AppleButton,
  requestCredential: async () => ({
    identityToken: 'apple@dossard.test',
    authorizationCode: 'preview',
    nonce: 'preview',
  }),
};

export const previewGoogleSignIn: GoogleSignIn = {
  requestCredential: async () => ({ identityToken: 'google@dossard.test' }),
};
