import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { ZoomViewer } from '@/components/photos/ZoomViewer';
import { Icon, RemoteImage, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface DocumentThumbnailProps {
  fileUrl: string;
  companyName: string;
  width?: DimensionValue;
  height?: number;
}

/** A document that was sent. It opens full screen, to be zoomed. */
export function DocumentThumbnail({
  fileUrl,
  companyName,
  width = 80,
  height = 80,
}: DocumentThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const label = t('joining.document.of', { companyName });
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setOpen(true)}
        style={[styles.frame, { width, height }]}
      >
        <Icon name="document-text-outline" size={32} colour="faint" />
        <RemoteImage fileUrl={fileUrl} size="card" contentFit="contain" style={styles.picture} />
        <View style={styles.loupe}>
          <Icon name="expand" size={13} colour="onFill" />
        </View>
      </Touchable>
      <ZoomViewer
        fileUrls={[fileUrl]}
        index={open ? 0 : null}
        label={label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.input,
    backgroundColor: colours.inset,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0 },
  loupe: {
    position: 'absolute',
    right: SPACE.tight,
    bottom: SPACE.tight,
    padding: SPACE.tight,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.scrim,
  },
}));
