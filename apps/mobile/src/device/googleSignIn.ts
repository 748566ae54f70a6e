import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

export interface GoogleSignIn {
  /** Resolves to null when the player cancels. */
  requestCredential(): Promise<{ identityToken: string } | null>;
}

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** Returns null for a build without the client ids that its platform needs. */
export function createNativeGoogleSignIn({ webClientId, iosClientId }: GoogleClientIds): GoogleSignIn | null {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;
  return {
    async requestCredential() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // With Google's session left open, Android would skip the account chooser at the next sign-in.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for webClientId ${webClientId}`);
      return { identityToken: idToken };
    },
  };
}
