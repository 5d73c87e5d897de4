import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyName } from '@/components/access/CompanyName';
import { Avatar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Company } from '@/domain/member';
import { useCompanyLine } from '@/hooks/useCompanyLine';
import { dotted } from '@/hooks/useStoneText';

interface CompanyRowProps {
  company: Company;
  /** When they posted or responded. */
  when: string;
  trailing?: ReactNode;
}

/** The other side of a requirement. */
export function CompanyRow({ company, when, trailing }: CompanyRowProps) {
  const companyLine = useCompanyLine();
  return (
    <Row gap={SPACE.between}>
      <Avatar name={company.companyName} />
      <View style={styles.fill}>
        <CompanyName company={company} />
        <Text variant="caption" colour="secondary">
          {dotted(companyLine(company), when)}
        </Text>
      </View>
      {!!trailing && <View>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
