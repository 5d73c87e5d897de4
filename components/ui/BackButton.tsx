import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ColourName } from '@/constants/theme';

import { IconButton } from './IconButton';

/** Goes back, or to `fallback` when the screen was opened straight from a link. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({
  fallback,
  raised,
  colour = 'brand',
}: {
  fallback: Href;
  raised?: boolean;
  colour?: ColourName;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      colour={colour}
      raised={raised}
      onPress={() => goBack(fallback)}
    />
  );
}
