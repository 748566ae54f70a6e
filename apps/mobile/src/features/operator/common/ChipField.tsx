import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Layout';

interface ChipFieldProps<Value extends string | number> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function ChipField<Value extends string | number>({
  label,
  hint,
  options,
  selectedValue,
  onSelect,
}: ChipFieldProps<Value>) {
  return (
    <Field label={label} hint={hint}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
