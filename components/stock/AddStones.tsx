import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, RowCard, Sheet } from '@/components/ui';
import { themedStyles } from '@/hooks/useTheme';

const WAYS = [
  { name: 'one', icon: 'diamond-outline', screen: '/seller/edit/new' },
  { name: 'import', icon: 'grid-outline', screen: '/seller/import' },
  { name: 'photos', icon: 'images-outline', screen: '/seller/photos' },
] as const;

/** The plus button, and the ways of bringing stock in that it offers. */
export function AddStones() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="add-circle"
        size={32}
        colour="brand"
        label={t('stock.add.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('stock.add.title')} onClose={() => setOpen(false)}>
        {WAYS.map(({ name, icon, screen }) => (
          <RowCard
            key={name}
            icon={icon}
            title={t(`stock.add.${name}`)}
            detail={t(`stock.add.${name}Help`)}
            onPress={() => {
              setOpen(false);
              router.push(screen);
            }}
            style={styles.way}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  way: { borderWidth: 1, borderColor: colours.border, boxShadow: 'none' },
}));
