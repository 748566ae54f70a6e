import { useTranslation } from 'react-i18next';
import type { Category, StartListRow } from '@/api/schema.generated';
import type { ModalItem } from '@/features/common/useModalItem';
import type { RiderChoice } from '@/game/operator/startListDraft';
import { Icon } from '@/ui/Icon';
import { RadioRow, RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

interface IdentitySheetProps {
  sheet: ModalItem<StartListRow>;
  category: Category;
  onChoose: (choice: RiderChoice) => void;
}

/** Asks whether a pasted name is a known rider or a new one. */
export function IdentitySheet({ sheet, category, onChoose }: IdentitySheetProps) {
  const { t } = useTranslation();
  if (!sheet.item) return null;
  const { lineNumber, riderId, name, pastedName, candidates } = sheet.item;
  const knownLabel = t('operator.startListImport.known', { context: category });
  const options = [
    ...(riderId === null ? [] : [{ id: riderId, title: name, subtitle: knownLabel }]),
    ...candidates.map((rider) => ({
      id: rider.id,
      title: rider.name,
      subtitle: [rider.team.name, rider.nationality].filter(Boolean).join(' · '),
    })),
    {
      id: null,
      title: t('operator.startListImport.someoneElse'),
      subtitle: t('operator.rider.new', { context: category }),
    },
  ];

  function chooseRider(chosenId: string | null) {
    sheet.closeModal();
    onChoose({ lineNumber, riderId: chosenId });
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.closeModal}
      label={t('operator.preview.line', { lineNumber })}
      title={t('operator.startListImport.whoIs', { name: pastedName ?? name })}
      message={t('operator.startListImport.identityMessage')}
    >
      {options.map(({ id, title, subtitle }) => (
        <RadioRow key={String(id)} isSelected={id === riderId} onPress={() => chooseRider(id)}>
          <Icon name={id === null ? 'user-plus' : 'user-check'} color="textSecondary" />
          <RowText title={title} subtitle={subtitle} />
        </RadioRow>
      ))}
    </Sheet>
  );
}
