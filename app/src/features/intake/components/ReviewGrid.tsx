import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { plural } from '@almirah/core/basics/text';
import type { Item } from '@almirah/core/schemas';

import { Heading, LongList, type Selection, Stack } from '../../../components';
import { EstimateSheet } from '../../../shared/values';
import { space, useLargeText } from '../../../theme';
import type { Batch } from '../hooks/useBatch';

import { BatchStatus } from './BatchStatus';
import { type Fix, FixSheet } from './FixSheet';
import { ReviewTile } from './ReviewTile';
import { UnsureCard } from './UnsureCard';

interface Props {
  batch: Batch;
  selection: Selection;
  /** Fields that apply to the whole batch. */
  children: ReactNode;
}

/** The photos that need the owner's word, and then all the others. */
export function ReviewGrid({
  batch,
  selection,
  children,
}: Props): ReactElement {
  const [fix, setFix] = useState<Fix | null>(null);
  const [pricing, setPricing] = useState<Item | null>(null);
  const columns = useLargeText() ? 1 : 2;
  const unsure = selection.active ? [] : batch.unsure;
  const tiles = batch.jobs.filter(job => !unsure.includes(job));
  const select = { label: 'Select', onPress: () => selection.start() };

  const header = (
    <Stack gap="lg" style={styles.header}>
      <Stack gap="sm">
        <BatchStatus batch={batch} />
        {children}
      </Stack>
      {unsure.length > 0 && (
        <Stack gap="sm">
          <Heading label="Which is it?" />
          {unsure.map(job => (
            <UnsureCard key={job.itemId} job={job} onFix={setFix} />
          ))}
        </Stack>
      )}
      {tiles.length > 0 && batch.jobs.length > 1 && (
        <Heading
          label={plural(tiles.length, 'item')}
          action={selection.active ? undefined : select}
        />
      )}
    </Stack>
  );

  return (
    <>
      <LongList
        data={tiles}
        numColumns={columns}
        keyExtractor={job => job.itemId}
        renderItem={({ item: job }) => (
          <ReviewTile
            job={job}
            checked={
              selection.active ? selection.ids.has(job.itemId) : undefined
            }
            onToggle={selection.toggle}
            onFix={setFix}
            onPrice={setPricing}
            onRetry={batch.retry}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.grid}
      />
      {fix && <FixSheet {...fix} onClose={() => setFix(null)} />}
      {pricing && (
        <EstimateSheet
          item={pricing}
          suggestOnly={!pricing.estConfidence}
          onClose={() => setPricing(null)}
        />
      )}
    </>
  );
}

// Each cell brings a margin of its own, which completes the screen's.
const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md, paddingBottom: space.lg },
  header: { padding: space.xs },
});
