import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';

import { lookKey } from '@almirah/core/wardrobe/pieces';
import { conditionsFor } from '@almirah/core/wardrobe/stylist';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  PushedScreen,
  Spinner,
  Stack,
  Text,
  useColumnWidth,
} from '../../../components';
import { useCapabilities, useOfflineReason, useToday } from '../../../hooks';
import { useAddClothes } from '../../../shared/garments';
import { SOURCE_NAMES } from '../../../shared/items';
import {
  SuggestionCard,
  useConditions,
  usePiecesOf,
} from '../../../shared/looks';
import { space, useLargeText } from '../../../theme';
import { BriefField } from '../components/BriefField';
import { ConditionChips } from '../components/ConditionChips';
import { useFreshLooks } from '../hooks/useFreshLooks';
import { useSuggestions } from '../hooks/useSuggestions';

const LOOKS = { first: 6, most: 18 };

export function SuggestionsScreen({
  route,
}: StaticScreenProps<
  { keep?: string[]; seen?: string[][] } | undefined
>): ReactElement {
  const keep = route.params?.keep;
  const today = useToday();
  const addClothes = useAddClothes();
  const piecesOf = usePiecesOf();
  const { textModel } = useCapabilities();
  const offlineReason = useOfflineReason('get suggestions');
  const width = useColumnWidth(useLargeText() ? 1 : 2, space.sm);
  const [lastChosen] = useConditions();
  const [conditions, setConditions] = useState(() =>
    conditionsFor(piecesOf(keep ?? []), lastChosen),
  );
  const [brief, setBrief] = useState('');
  const [count, setCount] = useState(LOOKS.first);
  const { fresh, remember } = useFreshLooks(conditions, route.params?.seen);
  const request = useMemo(
    // A brief names its own occasion.
    () => ({
      today,
      keep,
      count,
      ...conditions,
      ...(!keep && !brief && fresh),
      ...(brief && { brief, occasion: undefined }),
    }),
    [today, keep, count, conditions, brief, fresh],
  );
  const { answer, looks, state, failure, retry } = useSuggestions(request);
  useEffect(() => {
    if (answer && !keep) remember(answer.outfits);
  }, [answer, keep, remember]);

  return (
    <PushedScreen
      title={keep ? 'Style this' : 'Suggestions'}
      header={
        <ConditionChips
          value={conditions}
          weatherOnly={brief !== ''}
          onChange={setConditions}
        />
      }
    >
      {textModel && <BriefField onAsk={setBrief} />}
      {state === 'offline' && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={`${offlineReason}. Today and Shuffle work offline.`}
        />
      )}
      {state === 'failed' && (
        <Banner
          tone="error"
          title="Couldn’t suggest outfits"
          message={failure ?? ''}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {state === 'busy' && (brief !== '' || looks.length === 0) && (
        <Spinner label="Putting looks together" />
      )}
      {state === 'ready' && looks.length === 0 && (
        <Card>
          <EmptyState
            icon="hanger"
            title="No look for this yet"
            message={answer?.missing ?? 'Try another weather or occasion.'}
            action={answer?.missing ? addClothes : undefined}
          />
        </Card>
      )}
      {(state === 'ready' || state === 'busy') && (
        <Stack row wrap gap="sm" style={state === 'busy' && styles.outdated}>
          {looks.map(look => (
            <SuggestionCard
              key={lookKey(look.itemIds)}
              look={look}
              occasion={conditions.occasion}
              width={width}
            />
          ))}
        </Stack>
      )}
      {state === 'ready' &&
        answer?.outfits.length === count &&
        count < LOOKS.most && (
          <Button
            variant="tinted"
            label="More looks"
            onPress={() => setCount(count + LOOKS.first)}
          />
        )}
      {state === 'ready' && answer && looks.length > 0 && (
        <Text variant="footnote" tone="secondary" align="center">
          Chosen from your closet by {SOURCE_NAMES[answer.source]}
        </Text>
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5, pointerEvents: 'none' },
});
