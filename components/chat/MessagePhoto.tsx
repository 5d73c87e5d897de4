import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, RemoteImage, Touchable, type TouchableProps } from '@/components/ui';
import { useOutbox } from '@/hooks/useOutbox';
import { useSocketFrame } from '@/hooks/useSocketFrame';
import { themedStyles } from '@/hooks/useTheme';

const Placeholder = () => <Icon name="image-outline" size={40} colour="faint" />;

export function SentPhoto({ fileUrl, ...press }: TouchableProps & { fileUrl: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  useSocketFrame('ready', () => setFailed(false));
  return (
    <Touchable aria-label={t('chat.message.viewPhoto')} style={styles.frame} {...press}>
      <Placeholder />
      {!failed && (
        <RemoteImage
          fileUrl={fileUrl}
          size="card"
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

/** A photo that is still on this device, waiting in the outbox. */
export function UnsentPhoto({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoUriOf } = useOutbox();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    photoUriOf(clientId).then(setUri, () => setUri(undefined));
  }, [photoUriOf, clientId]);
  return (
    <View style={styles.frame}>
      <Placeholder />
      {!!uri && (
        <Image source={uri} accessibilityLabel={t('chat.photo')} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.inset,
  },
}));
