import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  type StaticScreenProps,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { isOwned, MIN_PIECES } from '@almirah/core/schemas';
import { type Rail, railOf, RAILS } from '@almirah/core/wardrobe/pieces';
import { suggestName } from '@almirah/core/wardrobe/stylist';

import { BarButton, Button, Card, ModalScreen } from '../../../components';
import { useGarments, usePieces } from '../../../shared/looks';
import { makeStyles } from '../../../theme';
import { BoardCanvas } from '../components/builder/BoardCanvas';
import { BoardTools } from '../components/builder/BoardTools';
import { NameRow } from '../components/builder/NameRow';
import { PieceFinder } from '../components/builder/PieceFinder';
import { Tray } from '../components/builder/Tray';
import { LookButtons } from '../components/LookButtons';
import { useBoard } from '../hooks/useBoard';
import { useBoardStyling } from '../hooks/useBoardStyling';
import { type BuilderParams, useOutfitDraft } from '../hooks/useOutfitDraft';

/** The tray opens at the first rail of the look, or else of the closet. */
function useTrayRail(
  itemIds: readonly string[],
): [Rail | null, (rail: Rail | null) => void] {
  const pieces = usePieces(itemIds);
  const garments = useGarments();
  return useState(() => {
    const rails = (pieces.length > 0 ? pieces : garments.filter(isOwned)).map(
      railOf,
    );
    return (
      RAILS.find(rail => rails.length === 0 || rails.includes(rail)) ?? null
    );
  });
}

export function OutfitBuilderScreen({
  route: { params = {} },
}: StaticScreenProps<BuilderParams | undefined>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const { id, first, saveDraft } = useOutfitDraft(params);
  const [name, setName] = useState(first.name);
  const [occasion, setOccasion] = useState(first.occasion);
  const [finding, setFinding] = useState(false);
  const [saving, setSaving] = useState(false);
  const [rail, setRail] = useTrayRail(first.itemIds);
  const board = useBoard(first, rail, params.triedOn?.itemIds);
  const styling = useBoardStyling(board, occasion);
  const { itemIds } = board;
  const isSavable = itemIds.length >= MIN_PIECES;
  const suggestedName = suggestName(board.pieces);

  async function save(): Promise<void> {
    setSaving(true);
    const layout = board.layout && board.placements;
    if (await saveDraft({ name: name.trim(), occasion, itemIds, layout })) {
      navigation.goBack();
    } else {
      setSaving(false);
    }
  }

  return (
    <GestureHandlerRootView>
      <ModalScreen
        fullScreen
        title={params.outfitId ? 'Edit outfit' : 'New outfit'}
        dirty={
          board.canUndo || name !== first.name || occasion !== first.occasion
        }
        actions={
          <BarButton
            icon="undo"
            label="Undo"
            disabled={!board.canUndo}
            onPress={board.undo}
          />
        }
        confirm={{
          label: 'Save',
          disabled: !isSavable,
          busy: saving,
          onPress: save,
        }}
        footer={
          <LookButtons
            itemIds={itemIds}
            outfitId={id}
            builderKey={key}
            main={
              <Button
                grow
                icon="creation"
                label="Complete the look"
                onPress={styling.complete}
              />
            }
          />
        }
      >
        <Card style={styles.card}>
          <View style={styles.canvas}>
            <BoardCanvas
              board={board}
              onRemove={styling.toggle}
              onFill={gap => (gap === rail ? styling.fill(gap) : setRail(gap))}
            />
            <BoardTools
              board={board}
              onFind={() => setFinding(true)}
              styling={styling}
            />
          </View>
          <NameRow
            name={name}
            placeholder={isSavable ? suggestedName : 'Name'}
            occasion={occasion}
            onName={setName}
            onOccasion={setOccasion}
          />
        </Card>
        <Tray
          board={board}
          rail={rail}
          conditions={styling.conditions}
          onRail={setRail}
          onToggle={styling.toggle}
        />
        {finding && (
          <PieceFinder
            excludeIds={itemIds}
            onChoose={styling.toggle}
            onClose={() => setFinding(false)}
          />
        )}
      </ModalScreen>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: { flexGrow: 1 },
  // It covers the line that every row draws above itself.
  canvas: {
    marginBottom: -1,
    zIndex: 1,
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
}));
