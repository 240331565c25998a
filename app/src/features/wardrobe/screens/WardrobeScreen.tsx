import { type ReactElement, useEffect } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import {
  Button,
  IconButton,
  Menu,
  SegmentedControl,
  TabScreen,
  useSelection,
} from '../../../components';
import { CalendarView } from '../../calendar';
import { OutfitsView, TodayView } from '../../outfits';
import { ClosetSelectionBar } from '../components/ClosetSelectionBar';
import { ClosetView } from '../components/ClosetView';
import { Errands, useErrands } from '../components/Errands';
import { useClosetQuery } from '../hooks/useClosetQuery';

const VIEWS = [
  { value: 'today', label: 'Today' },
  { value: 'closet', label: 'Closet' },
  { value: 'outfits', label: 'Outfits' },
  { value: 'calendar', label: 'Calendar' },
] as const;

type Params = { view?: (typeof VIEWS)[number]['value'] } | undefined;

export function WardrobeScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation();
  const selection = useSelection();
  const browsing = useClosetQuery();
  const view = route.params?.view ?? 'today';
  const { stop } = selection;
  useEffect(stop, [stop, view]);

  return (
    <TabScreen
      title="Wardrobe"
      scroll={false}
      actions={
        <>
          <Button
            label="Insights"
            icon="poll"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('WardrobeInsights')}
          />
          <AddMenu />
        </>
      }
      header={
        <SegmentedControl
          label="Wardrobe view"
          options={VIEWS}
          value={view}
          onChange={next => navigation.setParams({ view: next })}
        />
      }
      footer={
        selection.active && (
          <ClosetSelectionBar shown={browsing.shown} selection={selection} />
        )
      }
    >
      {view === 'today' && <TodayView footer={<Errands />} />}
      {view === 'closet' && (
        <ClosetView browsing={browsing} selection={selection} />
      )}
      {view === 'outfits' && <OutfitsView />}
      {view === 'calendar' && <CalendarView />}
    </TabScreen>
  );
}

function AddMenu(): ReactElement {
  const { navigate } = useNavigation();
  const errands = useErrands();
  return (
    <Menu
      actions={[
        {
          label: 'Clothes from photos',
          icon: 'image-multiple-outline',
          onPress: () => navigate('AddMany', { kind: 'garments' }),
        },
        {
          label: 'One piece by hand',
          icon: 'pencil-outline',
          onPress: () => navigate('ItemForm', { garment: true }),
        },
        {
          label: 'New outfit',
          icon: 'tshirt-crew-outline',
          onPress: () => navigate('OutfitBuilder', {}),
        },
        ...errands,
      ]}
    >
      {open => (
        <IconButton icon="plus" label="Add to wardrobe" onPress={open} />
      )}
    </Menu>
  );
}
