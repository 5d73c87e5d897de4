import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSwitchRoleMutation } from '@/api/endpoints/account';
import { asFailure } from '@/api/failure';
import { CompanyName } from '@/components/access/CompanyName';
import { Avatar, Button, Card, Icon, Row, Segmented, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { ROLES, type Me, type Profile, type Role } from '@/domain/member';
import { toast } from '@/utils/toast';

function RoleToggle({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [switchRole, { isLoading, originalArgs }] = useSwitchRoleMutation();
  const isLocked = profile.sellerStatus !== 'approved';
  const { activeRole } = (isLoading && originalArgs) || profile;

  async function choose(role: Role) {
    if (role === activeRole) return;
    if (role === 'seller' && isLocked) return router.navigate('/seller');
    const { error } = await switchRole({ activeRole: role });
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <>
      <Segmented
        label={t('account.role.label')}
        options={ROLES.map((value) => ({ value, label: t(`account.role.${value}`) }))}
        value={activeRole}
        onChange={choose}
      />
      <Row gap={SPACE.tight} style={styles.note}>
        {isLocked && <Icon name="lock-closed" size={13} colour="secondary" />}
        <Text variant="caption" colour="secondary" style={styles.shrink}>
          {t(`account.role.note.${isLocked ? 'locked' : activeRole}`)}
        </Text>
      </Row>
    </>
  );
}

export function IdentityCard({ me: { email, profile } }: { me: Me }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.gutter}>
        <Avatar name={profile?.displayName ?? email} size={64} />
        <View style={styles.words}>
          <Text variant="title">{profile?.displayName ?? t('account.newcomer')}</Text>
          {profile && (
            <CompanyName
              variant="small"
              company={{ ...profile, verified: profile.verificationStatus === 'approved' }}
            />
          )}
          <Text variant="caption" colour="secondary">
            {email}
          </Text>
        </View>
      </Row>
      {profile ? (
        <RoleToggle profile={profile} />
      ) : (
        <Button
          label={t('auth.locked.noProfile.action')}
          onPress={() => router.push('/onboarding')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gutter, borderRadius: RADIUS.feature },
  words: { flex: 1 },
  note: { justifyContent: 'center', marginTop: -SPACE.small },
  shrink: { flexShrink: 1 },
});
