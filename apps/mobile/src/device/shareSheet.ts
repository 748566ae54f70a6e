import { Share } from 'react-native';

export interface ShareSheet {
  shareText(message: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
