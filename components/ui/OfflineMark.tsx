import { useTranslation } from 'react-i18next';

import { RADIUS, SPACE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineMark({ rounded }: { rounded?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" wrap style={[styles.strip, rounded && styles.rounded]}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Text variant="caption" weight="bold" colour="warning">
        {t('common.offline.mark')}
      </Text>
      <Text variant="caption" colour="warning">
        {t('common.offline.help')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  rounded: { borderRadius: RADIUS.input },
  strip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
    backgroundColor: colours.warningTint,
  },
}));
