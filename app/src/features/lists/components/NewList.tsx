import type { ReactElement } from 'react';

import { LIST_TYPE_LABELS } from '@almirah/core/belongings/lists';
import { LIST_TYPES, type ListType } from '@almirah/core/schemas';

import { BarMenu, Card, Icon, Row } from '../../../components';
import { LIST_LOOKS } from '../listTypes';

interface Props {
  only?: ListType;
  onStart: (type: ListType) => void;
}

export function NewListCard({ only, onStart }: Props): ReactElement {
  return (
    <Card label="Start a new one">
      {(only ? [only] : LIST_TYPES).map(type => (
        <Row
          key={type}
          icon={LIST_LOOKS[type].icon}
          hue={LIST_LOOKS[type].hue}
          label={`New ${LIST_TYPE_LABELS[type].toLowerCase()}`}
          title={LIST_TYPE_LABELS[type]}
          subtitle={LIST_LOOKS[type].purpose}
          chevron={false}
          trailing={<Icon name="plus" tone="accent" />}
          onPress={() => onStart(type)}
        />
      ))}
    </Card>
  );
}

export function NewListMenu({ onStart }: Pick<Props, 'onStart'>): ReactElement {
  const actions = LIST_TYPES.map(type => ({
    label: LIST_TYPE_LABELS[type],
    icon: LIST_LOOKS[type].icon,
    onPress: () => onStart(type),
  }));
  return <BarMenu icon="plus" label="New list" actions={actions} />;
}
