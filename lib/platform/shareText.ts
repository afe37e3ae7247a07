import { Share } from 'react-native';

import { Refusal } from '@/lib/rules/refusal';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch((error: Error) => {
    throw new Refusal(`The system couldn't take the text: ${error.message}`);
  });
}
