import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

// A sheet has its own toaster, which would take the toast with it if the sheet is just closing.
const AFTER_CLOSING_MS = 50;

type Message = string | { title: string; detail: string };

export function toast(message: Message, tone: ToastTone = 'success', onPress?: () => void): void {
  function press() {
    Toast.hide();
    onPress?.();
  }
  const [text1, text2] = typeof message === 'string' ? [message] : [message.title, message.detail];
  setTimeout(() => Toast.show({ type: tone, text1, text2, onPress: press }), AFTER_CLOSING_MS);
}
