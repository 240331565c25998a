import type { ReactElement } from 'react';

import { Card, EmptyState, Row } from '../../../components';
import { useCapabilities } from '../../../hooks';
import { GarmentFan } from '../../../shared/pictures';
import { type IntakeKind, MOST_AT_ONCE } from '../jobs';

export function Introduction({ kind }: { kind: IntakeKind }): ReactElement {
  const { identifiesAnything } = useCapabilities();
  if (kind === 'belongings') {
    const naming = identifiesAnything
      ? 'Each is named and filed for you.'
      : 'Clothes are named for you. This server can’t recognise the rest yet.';
    return (
      <EmptyState
        icon="image-multiple-outline"
        title="A whole room at once"
        message={`One photo of each thing, up to ${MOST_AT_ONCE} at a time. ${naming}`}
      />
    );
  }
  return (
    <>
      <EmptyState
        picture={<GarmentFan />}
        title="From photos to a closet"
        message={`Pick up to ${MOST_AT_ONCE} at a time. Each piece is cut out, named and labelled for you.`}
      />
      <Card label="For clean cut-outs">
        <Row icon="tshirt-crew" title="One piece in each photo" />
        <Row icon="hanger" hue="teal" title="Laid flat, or on a hanger" />
        <Row
          icon="white-balance-sunny"
          hue="amber"
          title="Good light, plain background"
        />
      </Card>
    </>
  );
}
