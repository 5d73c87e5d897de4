import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeNoticeChoicesMutation, useNoticeChoicesQuery } from '@/api/endpoints/notices';
import { asFailure } from '@/api/failure';
import {
  Banner,
  Card,
  IconCircle,
  QueryView,
  Screen,
  Section,
  SwitchRow,
  type IconName,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { NoticeChoice, NoticeChoices } from '@/domain/notice';
import { useProfile } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { toast } from '@/utils/toast';

const ICONS: Record<NoticeChoice, IconName> = {
  popUps: 'notifications',
  responses: 'pricetag',
  matches: 'locate',
  specialties: 'ribbon',
  outcomes: 'checkmark-circle',
};

function ChoiceCard({ choice, choices }: { choice: NoticeChoice; choices: NoticeChoices }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [changeChoices] = useChangeNoticeChoicesMutation();

  async function change(wanted: boolean) {
    const { error } = await changeChoices({ [choice]: wanted });
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <Card style={styles.card}>
      <IconCircle name={ICONS[choice]} />
      <View style={styles.fill}>
        <SwitchRow
          label={t(`notices.choices.${choice}.label`)}
          hint={t(`notices.choices.${choice}.hint`)}
          value={choices[choice]}
          disabled={!online}
          onChange={change}
        />
      </View>
    </Card>
  );
}

export function NoticeChoicesScreen() {
  const { t } = useTranslation();
  const query = useNoticeChoicesQuery();
  const sells = useProfile().sellerStatus === 'approved';
  return (
    <Screen title={t('notices.choices.title')} back="/account">
      <QueryView query={query}>
        {(choices) => (
          <>
            <ChoiceCard choice="popUps" choices={choices} />
            <Section title={t('notices.choices.buying')}>
              <ChoiceCard choice="responses" choices={choices} />
            </Section>
            {sells && (
              <Section title={t('notices.choices.selling')}>
                <ChoiceCard choice="matches" choices={choices} />
                <ChoiceCard choice="specialties" choices={choices} />
                <ChoiceCard choice="outcomes" choices={choices} />
              </Section>
            )}
            <Banner tone="neutral" message={t('notices.choices.always')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.between },
  fill: { flex: 1 },
});
