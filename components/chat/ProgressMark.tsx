import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import type { ColourName } from '@/constants/theme';

import type { Progress } from './timeline';

const NOT_SENT = { icon: 'alert-circle', label: 'chat.message.notSent' } as const;

const MARKS = {
  sending: { icon: 'time-outline', label: 'chat.message.sending' },
  sent: { icon: 'checkmark', label: 'chat.message.sent' },
  read: { icon: 'checkmark-done', label: 'chat.message.read' },
  failed: NOT_SENT,
  refused: NOT_SENT,
} as const;

export const isStuck = (progress?: Progress | null) =>
  progress === 'failed' || progress === 'refused';

export function ProgressMark({ progress, colour }: { progress: Progress; colour: ColourName }) {
  const { t } = useTranslation();
  const { icon, label } = MARKS[progress];
  return (
    <View accessible role="img" aria-label={t(label)}>
      <Icon name={icon} size={15} colour={isStuck(progress) ? 'danger' : colour} />
    </View>
  );
}
