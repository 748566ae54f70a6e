import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@/theme';
import { Text } from './Text';

export interface AvatarProps {
  name: string;
  imageUri?: string;
  size?: number;
}

/** A round picture over the initial of `name`, which shows until the picture loads. */
export function Avatar({ name, imageUri, size = 34 }: AvatarProps) {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
      {imageUri !== undefined && (
        <Image source={imageUri} recyclingKey={imageUri} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
