import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { plural } from '@almirah/core/basics/text';
import { describeGarment } from '@almirah/core/catalogue';

import { Card, Row } from '../../../../components';
import { useStylist } from '../../../../shared/looks';
import { GarmentDrawing } from '../../../../shared/pictures';
import { makeStyles, radius, space } from '../../../../theme';

/** The staple that the closet would gain most from. */
export function AdditionCard(): ReactElement | null {
  const styles = useStyles();
  // It tries every staple against the whole closet, so the screen opens first.
  const stylist = useDeferredValue(useStylist(), null);
  const addition = useMemo(() => stylist?.bestAddition(), [stylist]);
  if (!addition) return null;
  return (
    <Card title="Worth adding">
      <Row
        strong
        title={describeGarment(addition)}
        subtitle={`Would make ${plural(addition.newOutfits, 'new outfit')} with what you own`}
        leading={
          <View style={styles.wished}>
            <GarmentDrawing
              type={addition.type}
              colour={addition.colour}
              side={64}
            />
          </View>
        }
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  wished: {
    padding: space.sm,
    marginVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: radius.sm,
    backgroundColor: colours.canvas,
  },
}));
