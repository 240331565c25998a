import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Occasion } from '@almirah/core/schemas';

import { Button, Stack } from '../../../../components';
import { useRow } from '../../../../hooks';
import { useServices } from '../../../../services';
import {
  LookMenu,
  MissingNote,
  useDismissAction,
  useLookActions,
  usePlanAction,
  useWearAction,
} from '../../../../shared/looks';
import { space } from '../../../../theme';
import type { LookCard } from '../../hooks/useTodayDeck';
import { LookButtons } from '../LookButtons';
import { Reason, REASON_ICONS } from '../Reason';

interface Props {
  card: LookCard;
  occasion: Occasion;
  onShuffle: () => void;
}

function Caption({
  card: { entry, reason, reasonKind },
}: Pick<Props, 'card'>): ReactElement {
  const outfit = useRow('outfits', entry?.outfitId);
  if (entry) {
    const state = entry.state === 'worn' ? 'Today’s look' : 'Planned for today';
    return (
      <Reason
        icon="calendar-check-outline"
        text={outfit ? `${state}: ${outfit.name}` : state}
      />
    );
  }
  return (
    <Reason
      icon={reasonKind ? REASON_ICONS[reasonKind] : 'swap-horizontal'}
      text={reason ?? 'Styled by you'}
    />
  );
}

/** Why a look is here, and what can be done with it. */
export function LookFooter({ card, occasion, onShuffle }: Props): ReactElement {
  const { itemIds, entry } = card;
  const look = { itemIds, outfitId: entry?.outfitId ?? undefined };
  const { haptics } = useServices();
  const { worn, ...wear } = useWearAction(look);
  const { keep, edit } = useLookActions(itemIds, occasion);
  const dismiss = useDismissAction(itemIds, occasion);
  const plan = usePlanAction(look);

  function shuffle(): void {
    haptics.select();
    onShuffle();
  }

  return (
    <View style={styles.footer}>
      <Stack row align="center" style={styles.caption}>
        <Caption card={card} />
        <LookMenu
          actions={[
            keep,
            edit,
            plan.action,
            ...(entry ? [] : [dismiss.action]),
          ]}
        />
      </Stack>
      {card.missing && !entry && (
        <MissingNote text={card.missing} style={styles.missing} />
      )}
      <LookButtons
        {...look}
        main={<Button {...wear} grow variant={worn ? 'tinted' : 'filled'} />}
        trailing={
          <Button
            iconOnly
            variant="tinted"
            icon="shuffle-variant"
            label="Shuffle"
            onPress={shuffle}
          />
        }
      />
      {plan.picker}
      {dismiss.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.md, paddingBottom: space.md },
  missing: {
    marginTop: -space.xs,
    paddingLeft: space.xs,
    paddingBottom: space.sm,
  },
  caption: { paddingLeft: space.xs, paddingVertical: 2, marginRight: 3 },
});
