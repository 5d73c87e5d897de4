import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '@/components/ui';

/** The closing line of a sign-in screen: "New to Brifka? Create an account". */
export function OtherWayIn({
  question,
  label,
  onPress,
}: {
  question: string;
  label: string;
  onPress(): void;
}) {
  return (
    <Row wrap gap={0} style={styles.line}>
      <Text variant="small" colour="secondary">
        {question}
      </Text>
      <Button compact variant="plain" tone="orange" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
