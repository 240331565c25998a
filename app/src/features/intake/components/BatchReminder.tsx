import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { space } from '../../../theme';
import { useBatch } from '../hooks/useBatch';
import type { IntakeKind } from '../jobs';

import { BatchStatus } from './BatchStatus';

/** Above a list: the way back to a review that was left unfinished. */
export function BatchReminder({
  kind,
}: {
  kind: IntakeKind;
}): ReactElement | null {
  const navigation = useNavigation();
  const batch = useBatch(kind);
  if (batch.jobs.length === 0) return null;
  return (
    <View style={styles.reminder}>
      <BatchStatus
        batch={batch}
        action={{
          label: 'Review',
          onPress: () => navigation.navigate('AddMany', { kind }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingBottom: space.md },
});
