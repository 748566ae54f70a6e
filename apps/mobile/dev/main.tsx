import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { Root } from '@/Root';
import { previewAdapters } from './previewAdapters';
import { previewApiUrl } from './previewApiUrl';
import { TestLogins } from './TestLogins';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

function Preview() {
  return (
    <>
      <Root adapters={previewAdapters} apiUrl={previewApiUrl} />
      <TestLogins />
    </>
  );
}

registerRootComponent(Preview);
