import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  adviceFacts,
  adviseOn,
  tipsFor,
  TOPIC_LABELS,
  type Verdict,
} from '@almirah/core/belongings/advice';
import { upkeepOf } from '@almirah/core/belongings/value';
import type { Item } from '@almirah/core/schemas';

import {
  type Action,
  ActionRow,
  afterSheetCloses,
  Card,
  type IconName,
  NoteRow,
  Row,
  Sheet,
} from '../../../../components';
import { useHome } from '../../../../hooks';
import { useServices } from '../../../../services';
import { useItemActions } from '../../../../shared/items';
import type { Hue } from '../../../../theme';
import { useMaintenance } from '../../hooks/useWorth';

const LOOKS: Record<Verdict, { icon: IconName; hue: Hue }> = {
  keep: { icon: 'check-bold', hue: 'indigo' },
  repair: { icon: 'wrench', hue: 'amber' },
  sell: { icon: 'tag', hue: 'green' },
  donate: { icon: 'hand-heart', hue: 'red' },
  replace: { icon: 'autorenew', hue: 'blue' },
};

/** Keep, repair, sell, donate or replace. It opens the tips and the next step. */
export function AdviceCard({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices().device;
  const home = useHome();
  const entries = useMaintenance(item.id);
  const { setStatus } = useItemActions();
  const [open, setOpen] = useState(false);

  const facts = adviceFacts(item, home, locale, {
    upkeepMinor: upkeepOf(entries),
  });
  const { verdict, headline, reason } = adviseOn(facts);
  const advice = { ...LOOKS[verdict], title: headline, subtitle: reason };

  const remind: Action = {
    label: 'Remind me',
    icon: 'bell-plus-outline',
    onPress: () => navigation.navigate('ReminderForm', { itemId: item.id }),
  };
  const steps: Record<Verdict, Action | false> = {
    keep: false,
    repair: remind,
    replace: remind,
    sell: item.status !== 'for_sale' && {
      label: 'Mark for sale',
      icon: 'tag-outline',
      onPress: () => setStatus([item], 'for_sale'),
    },
    donate: {
      label: 'Add to a donation list',
      icon: 'playlist-plus',
      onPress: () =>
        navigation.navigate('AddToList', {
          itemIds: [item.id],
          type: 'donation',
        }),
    },
  };
  const step = steps[verdict];

  return (
    <Card>
      <Row strong solidIcon {...advice} onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Suggestions" onClose={() => setOpen(false)}>
        <Card footer="From its value, use, age and condition.">
          <Row strong solidIcon {...advice} />
          {step && (
            <ActionRow
              {...step}
              onPress={() => {
                setOpen(false);
                afterSheetCloses(step.onPress);
              }}
            />
          )}
        </Card>
        <Card label="Good to know">
          {tipsFor(facts).map(({ topic, text }) => (
            <NoteRow key={topic} label={TOPIC_LABELS[topic]} text={text} />
          ))}
        </Card>
      </Sheet>
    </Card>
  );
}
