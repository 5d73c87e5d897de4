import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanyName } from '@/components/access/CompanyName';
import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { dotted } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

export function SellerCard({ stone: { seller, market } }: { stone: Listing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { term, country } = useVocabulary();
  return (
    <Touchable role="link" onPress={() => router.push(`/company/${seller.id}`)} style={styles.card}>
      <Avatar name={seller.companyName} />
      <View style={styles.words}>
        <CompanyName company={seller} />
        <Text variant="caption" colour="secondary">
          {dotted(
            seller.verified && t('stone.company.verified'),
            term('companyType', seller.companyType),
            market && t('stone.detail.market', { market: country(market) }),
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} colour="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.between,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
}));
