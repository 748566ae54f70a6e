import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultStatus } from '@/api/schema.generated';
import { isPosition } from '@/game/operator/fields';
import type { Placing } from '@/game/operator/lineFixes';
import { RULES } from '@/game/rules';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { ChipField } from '../common/ChipField';

const RESULT_STATUSES: ResultStatus[] = ['finished', 'dnf', 'dns', 'otl', 'dsq'];

interface PlacingFormProps {
  /** Null for a line whose position is unreadable. */
  initialPlacing: Placing | null;
  onSubmit: (placing: Placing, shouldShiftOthers: boolean) => void;
}

export function PlacingForm({ initialPlacing, onSubmit }: PlacingFormProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(initialPlacing?.status ?? 'finished');
  const [position, setPosition] = useState(String(initialPlacing?.position ?? ''));
  // An unreadable position has usually left its own gap.
  const [shouldShiftOthers, setShouldShiftOthers] = useState(initialPlacing !== null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = status !== 'finished' || isPosition(position);

  function submitPlacing() {
    setHasSubmitted(true);
    if (isValid)
      onSubmit({ status, position: status === 'finished' ? Number(position) : null }, shouldShiftOthers);
  }

  return (
    <Column gap="md">
      <Column inset gap="md">
        <ChipField
          label={t('operator.startList.status')}
          options={RESULT_STATUSES.map((value) => ({
            value,
            label: t(`operator.result.statusCodes.${value}`),
          }))}
          selectedValue={status}
          onSelect={setStatus}
        />
        {status === 'finished' && (
          <TextField
            label={t('operator.result.position')}
            error={
              hasSubmitted && !isValid
                ? t('operator.form.range', { minimum: 1, maximum: RULES.MAX_ROW_COUNT })
                : undefined
            }
            value={position}
            onChangeText={setPosition}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        )}
      </Column>
      <SwitchRow
        title={t('operator.result.shiftOthers')}
        subtitle={t('operator.result.shiftOthersHint')}
        value={shouldShiftOthers}
        onValueChange={setShouldShiftOthers}
      />
      <Column inset>
        <Button label={t('operator.preview.apply')} onPress={submitPlacing} />
      </Column>
    </Column>
  );
}
