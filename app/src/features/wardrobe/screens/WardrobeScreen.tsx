import { type ReactElement, useEffect, useState } from 'react';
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

type ViewName = (typeof VIEWS)[number]['value'];
type Params = { view?: ViewName } | undefined;

/** Kept here rather than in the route, whose change redraws every navigator. */
function useView(params: Params): [ViewName, (view: ViewName) => void] {
  const [chosen, choose] = useState<{ view: ViewName; under: Params }>();
  const latest = chosen && chosen.under === params ? chosen : params;
  return [latest?.view ?? 'today', view => choose({ view, under: params })];
}

export function WardrobeScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation();
  const selection = useSelection();
  const browsing = useClosetQuery();
  const worthBuying = useWorthBuyingAction();
  const [view, setView] = useView(route.params);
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
          onChange={setView}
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
