import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { Card, Icon, Row, Stack, Text } from '../../../../components';
import { makeStyles } from '../../../../theme';

export function StoryCard({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  if (!item.story) {
    return (
      <Card>
        <Row
          icon="heart"
          hue="red"
          title="Tell its story"
          subtitle="Who it came from, and why it matters"
          onPress={() =>
            navigation.navigate('ItemForm', { id: item.id, task: 'story' })
          }
        />
      </Card>
    );
  }
  return (
    <Card padded>
      <Stack gap="sm">
        <Stack row gap="xs" align="center">
          <Icon name="heart" size={16} tone="destructive" />
          <Text heading variant="callout" weight="semibold" tone="destructive">
            Its story
          </Text>
        </Stack>
        <Text selectable variant="title" weight="regular" style={styles.story}>
          {item.story}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(() => ({ story: { lineHeight: 28 } }));
