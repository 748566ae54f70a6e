import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { StyleSheet, TextInput, View } from 'react-native';
import { Root } from '@/Root';
import { previewAdapters } from './previewAdapters';
import { previewApiUrl } from './previewApiUrl';
import { TestLogins } from './TestLogins';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
// A multiline TextInput grows with its text on a phone; a textarea has a fixed number of rows.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

function Preview() {
  return (
    <View style={styles.phone}>
      <Root adapters={previewAdapters} apiUrl={previewApiUrl} />
      <TestLogins />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto' },
});

registerRootComponent(Preview);
