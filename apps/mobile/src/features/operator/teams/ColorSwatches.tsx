import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { artworkColors, createThemedStyles, radius } from '@/theme';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Touchable } from '@/ui/Touchable';

const COLOR_NAMES = ['yellow', 'orange', 'red', 'pink', 'purple', 'blue', 'green', 'black'] as const;

export function ColorSwatches({ color, onChange }: { color: string; onChange: (color: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('operator.team.color')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={t('operator.team.color')}>
        {COLOR_NAMES.map((name) => {
          const isSelected = artworkColors[name] === color.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`operator.race.colors.${name}`)}
              onPress={() => onChange(artworkColors[name])}
              style={[styles.frame, isSelected && styles.selectedFrame]}
            >
              <View style={[styles.swatch, { backgroundColor: artworkColors[name] }]} />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexBasis: '22%',
    flexGrow: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selectedFrame: { borderColor: colors.textPrimary },
  swatch: { height: 36, borderWidth: 1, borderColor: colors.border },
}));
