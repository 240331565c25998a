import type { ReactElement } from 'react';

import { type Item, MAX_PAPERS, TOO_MANY_PAPERS } from '@almirah/core/schemas';

import { ActionRow, Card, Menu } from '../../../components';
import { ObstacleBanner } from '../../../shared/photo-picker';
import { useAddPapers } from '../hooks/useAddPapers';

import { PaperRow } from './PaperRow';

export function PapersCard({ item }: { item: Item }): ReactElement {
  const { sources, keeping, obstacle } = useAddPapers(item);
  const full = item.papers.length >= MAX_PAPERS;
  return (
    <>
      <Card title="Receipts and papers">
        {item.papers.map(paper => (
          <PaperRow key={paper.key} item={item} paper={paper} />
        ))}
        <Menu actions={sources}>
          {open => (
            <ActionRow
              icon="plus"
              label="Add a photo or PDF"
              busy={keeping}
              disabled={full}
              hint={full ? TOO_MANY_PAPERS : null}
              onPress={open}
            />
          )}
        </Menu>
      </Card>
      {obstacle && <ObstacleBanner {...obstacle} />}
    </>
  );
}
