import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { serverName } from '../../../api';
import {
  ActionRow,
  Card,
  PushedScreen,
  Row,
  SelectField,
} from '../../../components';
import { useAccount, useLocalValue, useRows, useUser } from '../../../hooks';
import { useSignOut } from '../../auth';
import { CurrencyField } from '../components/CurrencyField';
import { DeleteAccount } from '../components/DeleteAccount';
import { IdleDaysField } from '../components/IdleDaysField';
import { appearance } from '../hooks/useAppearance';

const APPEARANCES = [
  {
    value: 'system',
    label: 'Automatic',
    detail: 'Follows this phone',
    icon: 'theme-light-dark',
  },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { email } = useUser();
  const { serverUrl } = useAccount();
  const rooms = useRows('rooms');
  const categories = useRows('categories');
  const [look, setLook] = useLocalValue(appearance);
  const signOut = useSignOut();

  return (
    <PushedScreen title="Settings">
      <Card label="Your home">
        <Row
          title="Rooms"
          value={rooms.length}
          onPress={() => navigation.navigate('Rooms')}
        />
        <Row
          title="Categories"
          value={categories.length}
          onPress={() => navigation.navigate('Categories')}
        />
        <CurrencyField />
        <IdleDaysField />
      </Card>

      <Card label="This phone">
        <SelectField
          label="Appearance"
          value={look}
          options={APPEARANCES}
          onChange={setLook}
        />
      </Card>

      <Card label="Account">
        <Row title={email} subtitle={serverName(serverUrl)} />
        <Row
          title="AI and privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow label="Sign out" onPress={signOut} />
      </Card>

      <Card>
        <DeleteAccount />
      </Card>
    </PushedScreen>
  );
}
