import type { TextClipboard } from '@lineproof/shared/adapters/TextClipboard';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard: TextClipboard = {
  getText: () => getStringAsync().catch(() => ''),
  async setText(text) {
    await setStringAsync(text);
  },
};
