import { resolveApiUrl } from '@/api/address';
import { Avatar, type AvatarProps } from '@/ui/Avatar';

/** A player's avatar or a league's logo. `imagePath` is the API's `avatarUrl` or `logoUrl`. */
export function RemoteAvatar({
  imagePath,
  ...props
}: Omit<AvatarProps, 'imageUri'> & { imagePath: string | null }) {
  return <Avatar imageUri={imagePath === null ? undefined : resolveApiUrl(imagePath)} {...props} />;
}
