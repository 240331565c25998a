import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type Day,
  daysBetween,
  formatDay,
  relativeDay,
} from '@almirah/core/basics/dates';
import { capitalise } from '@almirah/core/basics/text';
import type { CalendarEntry } from '@almirah/core/schemas';
import type { CalendarDay } from '@almirah/core/wardrobe/calendar';

import { type Action, ActionRow, Card, Row } from '../../../components';
import { usePieces, useWearing } from '../../../shared/looks';
import { ItemPicture } from '../../../shared/pictures';
import { OutfitChooser } from '../../outfits';

import { LookRow } from './LookRow';

interface Props extends CalendarDay {
  today: Day;
}

export function DayLooks({
  day,
  today,
  entries,
  alsoWorn,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { wear, plan, remove } = useWearing();
  const singles = usePieces(alsoWorn);
  const [choosing, setChoosing] = useState(false);
  const ahead = day > today;
  const verb = ahead ? 'Plan' : 'Log';
  const near = Math.abs(daysBetween(day, today)) <= 1;

  const additions: Action[] = [
    {
      label: `${verb} a saved outfit`,
      icon: 'hanger',
      onPress: () => setChoosing(true),
    },
    {
      label: `${verb} a new outfit`,
      icon: 'plus',
      onPress: () => navigation.navigate('OutfitBuilder', { planFor: day }),
    },
  ];

  function nextStep(entry: CalendarEntry): Action[] {
    if (entry.state === 'planned' && !ahead)
      return [
        {
          label: 'Mark as worn',
          icon: 'check',
          onPress: () => wear(entry, day),
        },
      ];
    if (entry.state === 'worn' && day < today)
      return [
        { label: 'Wear again', icon: 'repeat', onPress: () => wear(entry) },
      ];
    return [];
  }

  return (
    <>
      <Card
        title={
          near
            ? capitalise(relativeDay(day, today))
            : formatDay(day, 'weekdayDate')
        }
        action={entries[0] && nextStep(entries[0])[0]}
      >
        {entries.map(entry => (
          <LookRow
            key={entry.id}
            entry={entry}
            actions={[
              ...nextStep(entry),
              ...additions,
              {
                label: 'Remove from this day',
                icon: 'calendar-remove-outline',
                destructive: true,
                onPress: () => remove(entry),
              },
            ]}
          />
        ))}
        {singles.map(piece => (
          <Row
            key={piece.id}
            title={piece.name}
            subtitle="Worn"
            leading={<ItemPicture item={piece} side={48} />}
            onPress={() => navigation.navigate('ItemDetail', { id: piece.id })}
          />
        ))}
        {entries.length === 0 &&
          additions.map(addition => (
            <ActionRow key={addition.label} {...addition} />
          ))}
      </Card>
      <OutfitChooser
        visible={choosing}
        title={`${verb} ${formatDay(day, 'weekdayDate')}`}
        onClose={() => setChoosing(false)}
        onChoose={({ id, itemIds }) => {
          setChoosing(false);
          void (ahead ? plan : wear)({ itemIds, outfitId: id }, day);
        }}
      />
    </>
  );
}
