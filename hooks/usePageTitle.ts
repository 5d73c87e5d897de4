import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab after the screen in front. */
export function usePageTitle(title: string): void {
  const brand = useTranslation().t('common.brand');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = title === brand ? brand : `${title} · ${brand}`;
    }, [title, brand]),
  );
}
