import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export interface DropBoxProps {
  title: string;
  help: string;
  icon?: IconName;
  /** Reddens the edge. The `Field` around it words the fault. */
  faulty?: boolean;
  /** While files are dragged over it. */
  active?: boolean;
  ref?: Ref<View>;
}

/** The dashed box that stands where files will be. */
export function DropBox({
  title,
  help,
  icon = 'camera',
  faulty,
  active,
  ref,
  children,
}: DropBoxProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      ref={ref}
      role="group"
      aria-label={title}
      style={[styles.box, faulty && styles.faulty, active && styles.active]}
    >
      <IconCircle name={icon} size={56} />
      <Text variant="row" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" colour="secondary" align="center" style={styles.help}>
        {help}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
  },
  faulty: { borderColor: colours.danger },
  active: { borderColor: colours.brand, backgroundColor: colours.brandTint },
  title: { marginTop: SPACE.small },
  help: { marginTop: 2, marginBottom: SPACE.gutter },
}));
