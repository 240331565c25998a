import { type ReactElement, type ReactNode, useState } from 'react';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import type { Action } from '../action';
import { Bar } from '../Bar/Bar';
import { BarButton } from '../Bar/BarButton';

import { Frame, type FrameProps } from './Frame';
import { Page } from './Page';
import { useDiscardGuard } from './useDiscardGuard';

interface Props extends FrameProps {
  title: string;
  actions?: ReactNode;
}

function RoutedFrame(props: FrameProps): ReactElement {
  return <Frame {...props} layer={useIsFocused() ? 'screen' : null} />;
}

/** A screen with no bar, outside any navigator. */
export function PlainScreen(props: FrameProps): ReactElement {
  return (
    <Page place="window">
      <Frame {...props} layer="screen" />
    </Page>
  );
}

export function TabScreen({ title, actions, ...frame }: Props): ReactElement {
  return (
    <Page place="tab">
      <Bar title={title} actions={actions} />
      <RoutedFrame {...frame} />
    </Page>
  );
}

/** A longer name of the screen behind would run into the title. */
const LONGEST_BACK_LABEL = 6;

export function PushedScreen({
  title,
  actions,
  ...frame
}: Props): ReactElement {
  const navigation = useNavigation();
  const [label] = useState(() => {
    const [tab, ...pushed] = navigation.getState()?.routes ?? [];
    const named =
      tab && pushed.length === 1 && tab.name.length <= LONGEST_BACK_LABEL;
    return named ? tab.name : 'Back';
  });
  return (
    <Page place="tab">
      <Bar
        title={title}
        actions={actions}
        exit={{ kind: 'back', label, onPress: () => navigation.goBack() }}
      />
      <RoutedFrame {...frame} />
    </Page>
  );
}

interface ModalProps extends Props {
  confirm?: Action;
  /** Whether leaving would lose something, and so asks first. */
  dirty?: boolean;
  closeLabel?: string;
  /** For a route that is presented over the whole window. */
  fullScreen?: boolean;
}

export function ModalScreen({
  title,
  actions,
  confirm,
  dirty = false,
  closeLabel = confirm ? 'Cancel' : 'Close',
  fullScreen,
  ...frame
}: ModalProps): ReactElement {
  const navigation = useNavigation();
  useDiscardGuard(dirty);
  // iOS presents a modal above the app's root, so menus and dialogs need a host in here.
  return (
    <Portal.Host>
      <Page place={fullScreen ? 'window' : 'modal'}>
        <Bar
          title={title}
          exit={{
            kind: 'close',
            label: closeLabel,
            onPress: () => navigation.dispatch(StackActions.pop()),
          }}
          actions={
            <>
              {actions}
              {confirm && <BarButton {...confirm} strong />}
            </>
          }
        />
        <RoutedFrame {...frame} />
      </Page>
    </Portal.Host>
  );
}
