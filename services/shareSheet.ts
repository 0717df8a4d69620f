import { Share } from 'react-native';

/** Links go inside `message`, because Android ignores the `url` field. */
export async function openShareSheet(message: string): Promise<void> {
  await Share.share({ message });
}
