import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type Action,
  type IconName,
  IconTile,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { type Hue, makeStyles, radius, space } from '../../../theme';
import { ComingTrips } from '../../trips';

export function useErrands(): (Action & { icon: IconName; hue: Hue })[] {
  const { navigate } = useNavigation();
  return [
    {
      label: 'Pack for a trip',
      icon: 'bag-suitcase-outline',
      hue: 'teal',
      onPress: () => navigate('TripForm', {}),
    },
    {
      label: 'Worth buying?',
      icon: 'tag-outline',
      hue: 'amber',
      onPress: () => navigate('WorthBuying'),
    },
  ];
}

/** What the closet is good for away from home, under today's look. */
export function Errands(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Stack row wrap gap="md">
        {useErrands().map(({ label, icon, hue, onPress }) => (
          <Touchable
            key={label}
            label={label}
            onPress={onPress}
            style={styles.tile}
          >
            <IconTile solid icon={icon} hue={hue} />
            <Text variant="callout" weight="medium">
              {label}
            </Text>
          </Touchable>
        ))}
      </Stack>
      <ComingTrips />
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
}));
