import { useTranslation } from 'react-i18next';

import { SPACE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineMark() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" wrap style={styles.strip}>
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
  strip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
    backgroundColor: colours.warningTint,
  },
}));
