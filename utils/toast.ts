import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

export function toast(message: string, tone: ToastTone = 'success', onPress?: () => void): void {
  Toast.show({
    type: tone,
    text1: message,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}
