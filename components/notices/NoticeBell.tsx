import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnreadNoticesQuery } from '@/api/endpoints/notices';
import { IconButton } from '@/components/ui';

export function NoticeBell() {
  const { t } = useTranslation();
  const { data } = useUnreadNoticesQuery();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notices.title')}
      count={data?.count}
      onPress={() => router.push('/notices')}
    />
  );
}
