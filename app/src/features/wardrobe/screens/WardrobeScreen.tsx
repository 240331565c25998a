import { type ReactElement, useEffect } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import {
  type Action,
  ActionTile,
  Button,
  IconButton,
  Menu,
  SegmentedControl,
  TabScreen,
  useSelection,
} from '../../../components';
import { CalendarView } from '../../calendar';
import { OutfitsView, TodayView } from '../../outfits';
import { TripsTile, useNewTripAction } from '../../trips';
import { ClosetSelectionBar } from '../components/ClosetSelectionBar';
import { ClosetView } from '../components/ClosetView';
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
  const worthBuying = useWorthBuyingAction();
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
      {view === 'today' && (
        <TodayView
          tiles={
            <>
              <TripsTile />
              <ActionTile {...worthBuying} />
            </>
          }
        />
      )}
      {view === 'closet' && (
        <ClosetView browsing={browsing} selection={selection} />
      )}
      {view === 'outfits' && <OutfitsView />}
      {view === 'calendar' && <CalendarView />}
    </TabScreen>
  );
}

function useWorthBuyingAction(): Action {
  const { navigate } = useNavigation();
  return {
    label: 'Worth buying?',
    icon: 'tag-outline',
    onPress: () => navigate('WorthBuying'),
  };
}

function AddMenu(): ReactElement {
  const { navigate } = useNavigation();
  const errands = [useNewTripAction(), useWorthBuyingAction()];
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
