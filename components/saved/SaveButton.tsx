import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useSavedIdsQuery, useSetSavedMutation } from '@/api/endpoints/saved';
import { asFailure } from '@/api/failure';
import { Icon, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { toast } from '@/utils/toast';

const FRESH_SECONDS = 120;

interface SaveButtonProps {
  listingId: string;
  /** Draws a smaller disc inside the same target, for a card. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The heart, on a disc that can stand over a photograph. */
export function SaveButton({ listingId, small, style }: SaveButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saved } = useSavedIdsQuery(undefined, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
    selectFromResult: ({ data }) => ({ saved: !!data?.listingIds.includes(listingId) }),
  });
  const [setSaved, { isLoading }] = useSetSavedMutation();

  async function toggle() {
    // Two calls under way at once could reach the server in either order.
    if (isLoading) return;
    void selectionAsync();
    const { error } = await setSaved({ listingId, saved: !saved });
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <Touchable
      aria-label={t(saved ? 'discover.heart.remove' : 'discover.heart.add')}
      onPress={toggle}
      style={[styles.target, style]}
    >
      <View style={[styles.target, styles.disc, small && styles.small]}>
        <Icon name={saved ? 'heart' : 'heart-outline'} size={small ? 19 : 24} colour="brand" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disc: { backgroundColor: colours.card, boxShadow: SHADOWS.card },
  small: { width: 32, height: 32 },
}));
