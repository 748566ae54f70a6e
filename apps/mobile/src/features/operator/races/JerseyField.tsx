import { useTranslation } from 'react-i18next';
import type { JerseyColor, JerseyKey } from '@/api/schema.generated';
import { Jersey } from '@/ui/artwork/Jersey';
import { Icon } from '@/ui/Icon';
import { RadioRow, RowText } from '@/ui/ListRow';
import { SelectField } from '../common/SelectField';

const SWATCH_SIZE = 32;

/** `none` stands for a jersey that the race does not award. */
export type JerseyChoice = JerseyColor | 'none';

// prettier-ignore
const JERSEY_CHOICES: JerseyChoice[] = [
  'none', 'yellow', 'pink', 'red', 'orange', 'green', 'blue', 'purple', 'white', 'red_dots', 'blue_dots',
];

function JerseySwatch({ choice }: { choice: JerseyChoice }) {
  if (choice === 'none') return <Icon name="minus" size={SWATCH_SIZE} color="textSecondary" />;
  return <Jersey color={choice} size={SWATCH_SIZE} />;
}

interface JerseyFieldProps {
  jersey: JerseyKey;
  value: JerseyChoice;
  onChange: (value: JerseyChoice) => void;
}

export function JerseyField({ jersey, value, onChange }: JerseyFieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t(`operator.race.jerseys.${jersey}`)}
      text={t(`operator.race.colors.${value}`)}
      leading={<JerseySwatch choice={value} />}
      onChange={onChange}
      renderChoices={(selectChoice) =>
        JERSEY_CHOICES.map((choice) => (
          <RadioRow key={choice} isSelected={choice === value} onPress={() => selectChoice(choice)}>
            <JerseySwatch choice={choice} />
            <RowText title={t(`operator.race.colors.${choice}`)} />
          </RadioRow>
        ))
      }
    />
  );
}
