import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { pickSquareImage } from '@/device/photoLibrary';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { useColors } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column, Row } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';

const IMAGE_SIZE = 64;

interface ImageEditorProps {
  kind: 'avatar' | 'logo';
  /** Its initial shows when there is no image. */
  name: string;
  imagePath: string | null;
  /** Takes a base64 image, or null to remove the current one. */
  mutation: {
    mutate: (base64: string | null, options: { onSuccess: () => void }) => void;
    isPending: boolean;
    error: unknown;
  };
}

/** Shows an avatar or a logo with the controls that change it. A change is saved at once. */
export function ImageEditor({ kind, name, imagePath, mutation }: ImageEditorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const saveError = useErrorMessage(mutation.error);
  const error = isUnreadable ? t('errors.invalid_image') : saveError;
  const isDisabled = !isOnline || mutation.isPending;

  function saveImage(base64: string | null | undefined) {
    setIsUnreadable(false);
    if (base64 !== undefined) mutation.mutate(base64, { onSuccess: playSuccessHaptic });
  }

  function chooseImage() {
    pickSquareImage().then(saveImage, () => setIsUnreadable(true));
  }

  return (
    <Column inset gap="xs">
      <Row gap="md">
        <RemoteAvatar name={name} imagePath={imagePath} size={IMAGE_SIZE} />
        <Chip
          icon="camera"
          label={t(`leagues.images.${kind}.${imagePath === null ? 'add' : 'change'}`)}
          disabled={isDisabled}
          onPress={chooseImage}
        />
        {mutation.isPending && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
        )}
        {!mutation.isPending && imagePath !== null && (
          <IconButton
            icon="trash-2"
            color="textSecondary"
            label={t(`leagues.images.${kind}.remove`)}
            disabled={isDisabled}
            onPress={() => saveImage(null)}
          />
        )}
      </Row>
      <ErrorText message={isOnline ? error : t('common.needsConnection')} />
    </Column>
  );
}
