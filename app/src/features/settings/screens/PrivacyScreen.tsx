import type { ReactElement } from 'react';

import { serverName } from '../../../api';
import {
  Card,
  EmptyState,
  type IconName,
  PushedScreen,
  Row,
} from '../../../components';
import { useAccount, useCapabilities } from '../../../hooks';

interface Disclosure {
  model: 'textModel' | 'imageModel';
  icon: IconName;
  when: string;
  what: string;
}

const DISCLOSURES: Disclosure[] = [
  {
    model: 'textModel',
    icon: 'camera-outline',
    when: 'Identifying an item',
    what: 'Its photo or code, and the names of your categories.',
  },
  {
    model: 'textModel',
    icon: 'cash',
    when: 'Estimating a value',
    what: 'The item’s name, brand, model, category, condition, age, expected life and price.',
  },
  {
    model: 'textModel',
    icon: 'message-text-outline',
    when: 'Asking the assistant',
    what: 'Your recent messages, your totals, and the name, category, value, status and idle days of up to 200 items.',
  },
  {
    model: 'textModel',
    icon: 'hanger',
    when: 'Describing an outfit',
    what: 'What you type, and descriptions of the garments to choose from.',
  },
  {
    model: 'imageModel',
    icon: 'image-auto-adjust',
    when: 'Generating a try-on or sticker',
    what: 'The picture that it starts from.',
  },
];

export function PrivacyScreen(): ReactElement {
  const server = serverName(useAccount().serverUrl);
  const capabilities = useCapabilities();
  const sent = DISCLOSURES.filter(({ model }) => capabilities[model]);

  return (
    <PushedScreen title="Privacy">
      <Card>
        <EmptyState
          icon="shield-lock-outline"
          title={
            sent.length
              ? 'This server uses an AI model'
              : 'Nothing goes to an AI service'
          }
          message={
            sent.length
              ? `Your records are kept on ${server}. Whoever runs it has connected a model, which is sent only what is listed below.`
              : `Your records and photos are kept on ${server}. Cut-outs, estimates, answers, try-ons and stickers are all made there.`
          }
        />
      </Card>
      {sent.length > 0 && (
        <Card
          label="What leaves the server"
          footer="Your e-mail address, rooms, notes, stories and serial numbers are not sent, unless a photo or a message shows them."
        >
          {sent.map(({ icon, when, what }) => (
            <Row key={when} icon={icon} title={when} subtitle={what} />
          ))}
        </Card>
      )}
    </PushedScreen>
  );
}
