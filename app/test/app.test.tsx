import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { create } from '@almirah/core/records';

import { App } from '../src/App';

import { offlineServices, signedInServices } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** With a cold cache, Jest compiles each screen as it is first opened. */
const PATIENCE = { timeout: 120_000 };
const see = text => screen.findAllByText(text, {}, PATIENCE);

async function press(role, name) {
  const control = (await screen.findAllByRole(role, { name }, PATIENCE)).at(-1);
  // Android's tab bar takes no touches until it has been measured.
  const bar = screen.queryByTestId('bottom-navigation-bar');
  if (bar)
    fireEvent(bar, 'layout', {
      nativeEvent: { layout: { width: 390, height: 80 } },
    });
  fireEvent.press(control);
}

const HOME = [
  create('items', { name: 'Desk lamp', purchasePriceMinor: 4000 }),
  create('items', {
    name: 'White shirt',
    clothing: { type: 'shirt', colour: 'white' },
  }),
  create('items', {
    name: 'Blue jeans',
    clothing: { type: 'jeans', colour: 'blue' },
  }),
];

test('asks for a connection to sign in', async () => {
  render(<App services={offlineServices()} />);
  expect(await see('Connect to sign in')).toHaveLength(1);
});

test('opens every tab from the cache, offline', async () => {
  render(<App services={await signedInServices(HOME)} />);
  await see('$40.00');
  await press('tab', 'Wardrobe');
  await see('Wear this');
  await press('tab', 'Closet');
  await see('2 pieces');
  await press('tab', 'Assistant');
  await see('Underused items');
  await press('tab', 'More');
  await press('button', /^Settings/);
  expect(await see('Sign out')).toHaveLength(1);
});

test('renames an item through its form', async () => {
  render(<App services={await signedInServices(HOME)} />);
  await press('tab', 'Items');
  await press('button', /Desk lamp/);
  await press('button', 'Edit');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Reading lamp');
  await press('button', 'Save');
  expect(await see('Reading lamp')).toHaveLength(1);
});

test('large text grows in full only where it can scroll', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } });
  const limitOf = async text =>
    (await see(text))[0].props.maxFontSizeMultiplier;
  render(<App services={await signedInServices(HOME)} />);
  await press('tab', 'Items');
  expect(await limitOf('3 items · $40.00')).toBe(1.3);
  expect(await limitOf('Desk lamp')).toBeUndefined();
  expect((await see('Desk lamp'))[0].props.numberOfLines).toBeUndefined();
  await press('button', /^Sort and group/);
  expect(await limitOf('Group by')).toBeUndefined();
  act(() => Dimensions.set({ window }));
});

// An iOS menu opens only once it has been measured, which Jest cannot do.
if (Platform.OS === 'android') {
  test('a form waits for photos that the picker is still loading', async () => {
    let answer;
    const photoPicker = {
      fromGallery: () => new Promise(resolve => (answer = resolve)),
    };
    const addPhoto = () => screen.getByRole('button', { name: 'Add photo' });
    render(
      <App services={{ ...(await signedInServices(HOME)), photoPicker }} />,
    );
    await press('tab', 'Items');
    await press('button', /Desk lamp/);
    await press('button', 'Edit');
    await press('button', 'Add photo');
    fireEvent.press((await see('Choose from gallery'))[0]);
    expect(addPhoto()).toBeBusy();
    await act(async () => answer({ outcome: 'cancelled' }));
    expect(addPhoto()).toBeEnabled();
  });

  test('back closes an open menu first, and then its screen', async () => {
    const back = () =>
      act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
    const edit = () => screen.queryAllByRole('button', { name: 'Edit' });
    render(<App services={await signedInServices(HOME)} />);
    await press('tab', 'Items');
    await press('button', /Desk lamp/);
    await press('button', 'More actions');
    await see('Duplicate');
    await back();
    expect(await see('Used today')).toHaveLength(1);
    await back();
    expect(edit()).toHaveLength(0);
  });
}
