import { useSetAvatar } from '@/api/avatar';
import { useProfile } from '@/api/profile';
import { ImageEditor } from './ImageEditor';

/** The player's optional avatar. It works before the pseudo is set. */
export function AvatarPicker() {
  const profile = useProfile().data;
  const setAvatar = useSetAvatar();
  return (
    <ImageEditor
      kind="avatar"
      name={profile?.pseudo ?? '?'}
      imagePath={profile?.avatarUrl ?? null}
      mutation={setAvatar}
    />
  );
}
