import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, Column, IconCircle, RemoteImage, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { reportCheckUrl, type Listing } from '@/domain/listing';
import { themedStyles } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';
import { toast } from '@/utils/toast';

/** Draws nothing for a stone without a report. */
export function CertificateCard({ stone, onZoom }: { stone: Listing; onZoom(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { term } = useVocabulary();
  const { certLab, certNumber, certImageUrl } = stone;
  if (!certLab && !certImageUrl) return null;
  const lab = certLab && certLab !== 'other' ? term('certLab', certLab) : null;
  const checkUrl = certLab && certNumber && reportCheckUrl(certLab, certNumber);

  async function copy(number: string) {
    if (await setStringAsync(number)) toast(t('stone.certificate.copied'));
    else toast(t('common.failure.unexpected'), 'error');
  }

  return (
    <Column style={styles.card}>
      <Row gap={SPACE.between}>
        {certImageUrl ? (
          <Touchable aria-label={t('stone.certificate.view')} onPress={onZoom}>
            <RemoteImage fileUrl={certImageUrl} size="card" style={styles.scan} />
          </Touchable>
        ) : (
          <IconCircle name="ribbon-outline" tone="green" size={48} />
        )}
        <View style={styles.words}>
          <Text variant="row" role="heading" aria-level={2}>
            {lab ? t('stone.certificate.byLab', { lab }) : t('stone.certificate.title')}
          </Text>
          {!!certNumber && (
            <Text selectable variant="small" weight="medium">
              {certNumber}
            </Text>
          )}
          <Text variant="caption" colour="secondary">
            {t('stone.certificate.caution')}
          </Text>
        </View>
      </Row>
      {!!certNumber && (
        <Row wrap style={styles.buttons}>
          {!!checkUrl && (
            <Button
              compact
              variant="tinted"
              icon="open-outline"
              label={t('stone.certificate.check', { lab })}
              onPress={() => Linking.openURL(checkUrl)}
              style={styles.button}
            />
          )}
          <Button
            compact
            variant="tinted"
            icon="copy-outline"
            label={t('stone.certificate.copy')}
            onPress={() => copy(certNumber)}
            style={styles.button}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    marginTop: SPACE.tight,
    padding: SPACE.between,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
  },
  scan: {
    width: 72,
    height: 88,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.input,
    backgroundColor: colours.inset,
  },
  words: { flex: 1, gap: 2 },
  buttons: { rowGap: SPACE.small },
  button: { flexGrow: 1 },
}));
