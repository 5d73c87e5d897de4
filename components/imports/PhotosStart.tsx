import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedFile } from '@/components/photos/useFileDrop';
import { Banner, Card, Icon, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { FileBox } from './FileBox';

const NUMBER = 'S-104';
const EXAMPLES = {
  nameCover: `${NUMBER}.jpg`,
  nameSecond: `${NUMBER}_2.jpg`,
  nameWords: `${NUMBER} side.jpg`,
} as const;

interface PhotosStartProps {
  fault: string | undefined;
  onPicked(files: PickedFile[]): void;
}

export function PhotosStart({ fault, onPicked }: PhotosStartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Banner tone="danger" message={fault} />
      <FileBox
        multiple
        icon="images"
        title={t('imports.photos.boxTitle')}
        help={t('imports.photos.boxHelp')}
        action={t('imports.photos.choose')}
        types={['image/*']}
        onPicked={onPicked}
      />
      <Card>
        <Text variant="row">{t('imports.photos.namesTitle')}</Text>
        {(Object.keys(EXAMPLES) as (keyof typeof EXAMPLES)[]).map((example) => (
          <Row key={example} gap={SPACE.between}>
            <View style={styles.name}>
              <Icon name="image-outline" size={16} colour="brand" />
              <Text variant="caption" weight="semibold" colour="brand">
                {EXAMPLES[example]}
              </Text>
            </View>
            <Text variant="small" colour="secondary" style={styles.meaning}>
              {t(`imports.photos.${example}`, { number: NUMBER })}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  name: {
    minWidth: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACE.small,
    borderRadius: RADIUS.input,
    backgroundColor: colours.brandTint,
  },
  meaning: { flex: 1 },
}));
