import { useAccount, useAttempt } from '../../hooks';
import { useServices } from '../../services';

/** How a PNG begins, in base 64. The server keeps every other picture as a JPEG. */
const PNG_SIGNATURE = 'iVBORw0KGgo';

/** Hands a stored picture to the share sheet, or says why it could not. */
export function useSharePicture(): (
  key: string,
  name: string,
  message?: string,
) => Promise<boolean> {
  const { files, sharing } = useServices();
  const { pictures } = useAccount();
  const attempt = useAttempt();

  async function share(
    key: string,
    name: string,
    message?: string,
  ): Promise<void> {
    const path = await pictures.pathOf(key);
    const png = (await files.readBase64(path)).startsWith(PNG_SIGNATURE);
    await sharing.shareFile({
      path,
      message,
      name: `${name}.${png ? 'png' : 'jpg'}`,
      mimeType: png ? 'image/png' : 'image/jpeg',
    });
  }

  return (key, name, message) => attempt(share(key, name, message));
}
