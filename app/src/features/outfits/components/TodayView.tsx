import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { isOwned } from '@almirah/core/schemas';

import {
  ActionTile,
  Banner,
  Card,
  EmptyState,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useLocalValue, useOfflineReason, useOnline } from '../../../hooks';
import { useAddClothes } from '../../../shared/garments';
import { useGarments } from '../../../shared/looks';
import { GarmentFan } from '../../../shared/pictures';
import { space } from '../../../theme';
import { usePieceTip } from '../hooks/usePieceTip';
import { type TodayDeck, useTodayDeck } from '../hooks/useTodayDeck';
import { HAS_SEEN_OCCASIONS } from '../screens/OccasionsScreen';

import { ConditionChips } from './ConditionChips';
import { ChildrensNotice } from './today/ChildrensNotice';
import { LookCanvas } from './today/LookCanvas';
import { LookFooter } from './today/LookFooter';
import { LookPager } from './today/LookPager';

interface Props {
  /** Shown beside Suggest outfit. */
  tiles: ReactNode;
}

export function TodayView({ tiles }: Props): ReactElement {
  const hasClothes = useGarments().some(isOwned);
  const addClothes = useAddClothes();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasClothes ? (
        <Looks tiles={tiles} />
      ) : (
        <Card style={styles.welcome}>
          <EmptyState
            picture={<GarmentFan />}
            title="Know what to wear"
            message="Add a few tops, bottoms and shoes, and get new looks from them every day."
            action={addClothes}
          />
        </Card>
      )}
    </ScrollView>
  );
}

function Looks({ tiles }: Props): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const deck = useTodayDeck({ canShuffle: true });
  const { conditions, setConditions } = deck;
  const { tip } = usePieceTip();
  const [hasSorted] = useLocalValue(HAS_SEEN_OCCASIONS);
  const shown = deck.cards[deck.index];
  return (
    <>
      <ConditionChips value={conditions} onChange={setConditions} />
      <Stack gap="md" style={styles.filling}>
        <ChildrensNotice />
        {(!shown || deck.missing) && <NoLook deck={deck} />}
        {shown && (
          <Card style={styles.filling}>
            <LookPager
              pages={deck.cards}
              index={deck.index}
              tip={tip}
              onShow={deck.show}
              renderPage={(card, side, isShown) => (
                <LookCanvas {...{ card, deck, conditions, side, isShown }} />
              )}
            />
            <LookFooter
              card={shown}
              occasion={conditions.occasion}
              onShuffle={deck.shuffle}
            />
          </Card>
        )}
        <Stack row gap="sm">
          <ActionTile
            icon="creation"
            label="Suggest outfit"
            disabled={!online}
            onPress={() =>
              navigation.navigate('Suggestions', {
                seen: deck.cards.map(card => card.itemIds),
              })
            }
          />
          {tiles}
        </Stack>
        {!online && (
          <Text variant="footnote" tone="secondary">
            {offlineReason}
          </Text>
        )}
        {!hasSorted && (
          <Card>
            <Row
              icon="briefcase-outline"
              hue="teal"
              title="What you wear where"
              onPress={() => navigation.navigate('Occasions')}
            />
          </Card>
        )}
      </Stack>
    </>
  );
}

/** Says why nothing is suggested, and offers the likeliest way out. */
function NoLook({ deck }: { deck: TodayDeck }): ReactElement {
  const addClothes = useAddClothes();
  const unlock = { label: 'Unlock pieces', onPress: deck.unlockAll };
  const remedy = deck.locked.length > 0 ? unlock : addClothes;
  if (deck.missing && deck.cards.length > 0) {
    return <Banner message={deck.missing} action={remedy} />;
  }
  return (
    <Card>
      {deck.missing ? (
        <EmptyState
          icon="hanger"
          title="No look for this yet"
          message={deck.missing}
          action={remedy}
        />
      ) : (
        <EmptyState
          icon="hanger"
          title="None of those, then"
          action={{ label: 'Show other looks', onPress: deck.shuffle }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  filling: { flexGrow: 1 },
  welcome: { marginTop: space.xs },
});
