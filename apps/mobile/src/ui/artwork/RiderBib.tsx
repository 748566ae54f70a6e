import { StyleSheet, View } from 'react-native';
import { artworkColors, radius, useColors } from '@/theme';
import { Text } from '../Text';

interface RiderBibProps {
  /** A bib number, or a team's code. */
  text: string;
  teamColor: string;
}

export function RiderBib({ text, teamColor }: RiderBibProps) {
  const colors = useColors();
  return (
    <View style={[styles.bib, { borderColor: colors.border }]}>
      <Text variant="number" align="center" style={styles.text}>
        {text}
      </Text>
      <View style={[styles.stripe, { backgroundColor: teamColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bib: {
    minWidth: 42,
    backgroundColor: artworkColors.white,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderRadius: radius.control,
  },
  text: { paddingVertical: 2, paddingHorizontal: 3, fontSize: 15, color: artworkColors.black },
  stripe: {
    height: 4,
    marginHorizontal: -1,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
});
