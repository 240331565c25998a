import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { plural } from '@almirah/core/basics/text';
import { readAmount } from '@almirah/core/belongings/currency';
import { itemSchema } from '@almirah/core/schemas';
import { purchaseOf, type Weighing } from '@almirah/core/wardrobe/shopping';

import {
  type Action,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ModalScreen,
  MoneyField,
  TextField,
  useConfirm,
} from '../../../components';
import {
  type Money,
  useMoney,
  useSave,
  useToday,
  useUser,
} from '../../../hooks';
import { useServices } from '../../../services';
import { ObstacleBanner, usePhotoPicker } from '../../../shared/photo-picker';
import { GarmentFan } from '../../../shared/pictures';
import { useIntake } from '../../intake';
import { AlikeCard } from '../components/AlikeCard';
import { BestLooks } from '../components/BestLooks';
import { LabelChips } from '../components/LabelChips';
import { RecognitionNotice } from '../components/RecognitionNotice';
import { VerdictCard } from '../components/VerdictCard';
import { useWanted } from '../hooks/useWanted';
import { useWeighing } from '../hooks/useWeighing';

const START_AGAIN = {
  title: 'Check another piece?',
  message: 'This one is not in your closet, and will be forgotten.',
  action: 'Forget it',
  destructive: true,
};

export function WorthBuyingScreen(): ReactElement {
  const confirm = useConfirm();
  const [round, setRound] = useState(0);
  async function startAgain(): Promise<void> {
    if (await confirm(START_AGAIN)) setRound(round + 1);
  }
  return <Check key={round} onAnother={startAgain} />;
}

/** How the cost per wear comes about. */
function workingOf(
  { wears, typicalPriceMinor }: Weighing,
  isPriced: boolean,
  money: Money,
): string | undefined {
  if (!wears) return undefined;
  const source = wears.isFromLog
    ? 'what you wore this past year'
    : 'what else you own';
  const price =
    !isPriced && typicalPriceMinor
      ? ` and a typical price of ${money(typicalPriceMinor)}`
      : '';
  return `Estimated over ${plural(wears.years, 'year')}, from ${source}${price}.`;
}

function Check({ onAnother }: { onAnother: () => void }): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const intake = useIntake();
  const today = useToday();
  const { currency } = useUser();
  const money = useMoney(currency);
  const wanted = useWanted();
  const { piece, isStarted } = wanted;
  const photos = usePhotoPicker(wanted.setPhoto);
  /** A name that is still being typed. */
  const [typed, setTyped] = useState<string | null>(null);
  const [priceText, setPriceText] = useState('');
  const price = readAmount(priceText, currency, useServices().device.locale);
  const weighing = useWeighing(piece, price.amountMinor);
  const isWeighed = isStarted && !wanted.recognition.busy;

  const camera: Action = {
    label: 'Camera',
    icon: 'camera-outline',
    disabled: photos.keeping,
    onPress: photos.take,
  };
  const gallery: Action = {
    label: 'Gallery',
    icon: 'image-outline',
    busy: photos.keeping,
    onPress: () => photos.choose(1),
  };

  function submitName(): void {
    Keyboard.dismiss();
    if (typed !== null) wanted.say({ name: typed.trim() || undefined });
    setTyped(null);
  }

  async function buy(): Promise<void> {
    const bought = purchaseOf(piece, price.amountMinor, today);
    if (!(await save([bought], { message: 'Added to your closet' }))) return;
    navigation.navigate('ItemDetail', { id: bought.id });
    await intake.cutOut([bought.id]);
  }

  function buttons(): [main: Action, other?: Action] {
    if (typed?.trim()) return [{ label: 'Check it', onPress: submitName }];
    if (!isStarted) return [camera, gallery];
    const disabled = !isWeighed || price.error !== undefined;
    return [
      { label: 'I bought it', icon: 'check', disabled, onPress: buy },
      { label: 'Start over', onPress: onAnother },
    ];
  }
  const [main, other] = buttons();

  return (
    <ModalScreen
      title="Worth buying?"
      dirty={isStarted || Boolean(typed) || priceText !== ''}
      footer={
        <ButtonRow>
          <Button grow {...main} />
          {other && <Button grow={!isStarted} variant="tinted" {...other} />}
        </ButtonRow>
      }
    >
      {photos.obstacle && (
        <ObstacleBanner {...photos.obstacle} instead="type its name" />
      )}
      <RecognitionNotice wanted={wanted} />
      {isStarted ? (
        <VerdictCard wanted={wanted} weighing={weighing} />
      ) : (
        <EmptyState
          picture={<GarmentFan />}
          title="Ask your closet first"
          message="Photograph a piece in the shop, or type what it is, and see what it would go with."
        />
      )}
      <Card
        footer={
          isWeighed
            ? workingOf(weighing, price.amountMinor !== null, money)
            : undefined
        }
      >
        <TextField
          label="Name"
          placeholder="Navy wool blazer"
          returnKeyType="go"
          maxLength={itemSchema.shape.name.maxLength ?? undefined}
          value={typed ?? piece.name}
          onChangeText={setTyped}
          onSubmitEditing={submitName}
        />
        <MoneyField
          label="Price"
          currency={currency}
          value={priceText}
          error={price.error}
          onChangeText={setPriceText}
        />
      </Card>
      {isWeighed && (
        <>
          <LabelChips wanted={wanted} photoActions={[camera, gallery]} />
          {weighing.bestLooks.length > 0 && (
            <BestLooks piece={piece} looks={weighing.bestLooks} />
          )}
          {(weighing.newLooks !== null || weighing.alike.length > 0) && (
            <AlikeCard alike={weighing.alike} />
          )}
        </>
      )}
    </ModalScreen>
  );
}
