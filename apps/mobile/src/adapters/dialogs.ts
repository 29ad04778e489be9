import type { Dialogs } from '@lineproof/shared/adapters/Dialogs';
import { Alert, AppState } from 'react-native';

export const dialogs: Dialogs = {
  async showDialog({ title, message, buttons }) {
    // Android drops an alert, without a callback, if it is requested while the activity is paused.
    await waitUntilForeground();
    return new Promise((resolve) => {
      const alertButtons = buttons.map(({ label, style }, index) => ({
        text: label,
        style,
        onPress: () => resolve(index),
      }));
      // Android ignores `style` and makes the last button the positive one.
      const orderedButtons = [
        ...alertButtons.filter(({ style }) => style === 'cancel'),
        ...alertButtons.filter(({ style }) => style !== 'cancel'),
      ];
      Alert.alert(title, message, orderedButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};

async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}
