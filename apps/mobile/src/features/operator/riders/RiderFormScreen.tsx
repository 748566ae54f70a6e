import english from 'i18n-iso-countries/langs/en.json';
import { useTranslation } from 'react-i18next';
import { useDeleteRider, useRider, useSaveRider } from '@/api/operator/riders';
import type { Category, OperatorRider } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { isFilled } from '@/game/operator/fields';
import { RULES } from '@/game/rules';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { LocalChoiceSearch } from '../common/ChoiceSearch';
import { ConfirmRow } from '../common/ConfirmRow';
import { FormScreen } from '../common/FormScreen';
import { SelectField } from '../common/SelectField';
import { useForm } from '../common/useForm';
import { TeamField } from '../teams/TeamField';

const COUNTRY_CODES = Object.keys(english.countries);

function CountrySearch({
  countryCode,
  onSelect,
}: {
  countryCode: string | null;
  onSelect: (countryCode: string) => void;
}) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const collator = new Intl.Collator(locale);
  const choices = COUNTRY_CODES.map((code) => ({
    key: code,
    value: code,
    title: getCountryName(code, locale),
    keywords: code,
  })).sort((a, b) => collator.compare(a.title, b.title));
  return (
    <LocalChoiceSearch
      placeholder={t('operator.rider.country')}
      choices={choices}
      selectedKey={countryCode ?? undefined}
      onSelect={onSelect}
    />
  );
}

function DeleteRiderRow({ rider, onDeleted }: { rider: OperatorRider; onDeleted: (notice: string) => void }) {
  return (
    <ConfirmRow
      action="deleteRider"
      name={rider.name}
      mutation={useDeleteRider(rider.id)}
      onDone={onDeleted}
    />
  );
}

interface RiderFormScreenProps {
  /** Undefined for a new rider. */
  rider?: OperatorRider;
  category: Category;
  teamId?: string;
}

export function RiderFormScreen({ rider, category, teamId = '' }: RiderFormScreenProps) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const saveRider = useSaveRider(rider?.id);
  const form = useForm(
    {
      givenName: rider?.givenName ?? '',
      surname: rider?.surname ?? '',
      nationality: rider?.nationality ?? null,
      teamId,
    },
    (fields) => ({
      surname: isFilled(fields.surname),
      teamId: isFilled(fields.teamId),
    }),
  );
  const { values, editValues, getError } = form;

  return (
    <FormScreen
      label={t('operator.sections.riders', { context: category })}
      title={rider?.name ?? t('operator.rider.new', { context: category })}
      form={form}
      mutation={saveRider}
      onSubmit={() =>
        saveRider.mutate(values, { onSuccess: () => form.closeForm(t('operator.rider.saved')) })
      }
      rows={rider && <DeleteRiderRow rider={rider} onDeleted={form.closeForm} />}
    >
      {(['givenName', 'surname'] as const).map((name) => (
        <TextField
          key={name}
          label={t(`operator.rider.${name}`)}
          error={getError(name, t('operator.form.nameError'))}
          value={values[name]}
          onChangeText={(text) => editValues({ [name]: text })}
          maxLength={RULES.MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <SelectField<string>
        label={t('operator.rider.nationality')}
        text={values.nationality === null ? undefined : getCountryName(values.nationality, locale)}
        onChange={(nationality) => editValues({ nationality })}
        onClear={() => editValues({ nationality: null })}
        renderChoices={(selectCountry) => (
          <CountrySearch countryCode={values.nationality} onSelect={selectCountry} />
        )}
      />
      <TeamField
        category={category}
        hint={rider && t('operator.rider.teamHint')}
        error={getError('teamId', t('operator.form.choiceError'))}
        teamId={values.teamId}
        onChange={(id) => editValues({ teamId: id })}
      />
      {rider && (
        <Field label={t('operator.rider.id')}>
          <Text selectable variant="smallNumber">
            {rider.id}
          </Text>
        </Field>
      )}
    </FormScreen>
  );
}

export function EditRiderScreen({ riderId }: { riderId: string }) {
  const riderQuery = useRider(riderId);
  const rider = riderQuery.data;
  if (!rider) return <FallbackScreen query={riderQuery} />;
  return <RiderFormScreen rider={rider} category={rider.category} teamId={rider.team.id} />;
}
