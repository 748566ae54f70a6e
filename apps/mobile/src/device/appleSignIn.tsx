import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { radius, useIsDarkTheme } from '@/theme';

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the player cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

function SystemButton({ onPress }: { onPress: () => void }) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useIsDarkTheme() ? WHITE : BLACK}
      cornerRadius={radius.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  // The token carries only the nonce's digest, so a leaked token is not enough to sign in.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple returned no identityToken or authorizationCode');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Null on Android. */
export const nativeAppleSignIn: AppleSignIn | null =
  Platform.OS === 'ios' ? { Button: SystemButton, requestCredential } : null;

const styles = StyleSheet.create({ button: { width: '100%', height: 48 } });
