import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';

import { Card, ModalScreen, SegmentedControl } from '../../../components';
import { useCapabilities, useOnline, useRow } from '../../../hooks';
import type { TryOnParams } from '../../../shared/looks';
import {
  MakingNotice,
  SaveAndShare,
  SourceBadge,
  useMadePicture,
} from '../../../shared/made-pictures';
import { space } from '../../../theme';
import { AddPieceSheet } from '../components/AddPieceSheet';
import { FittingNotice } from '../components/FittingNotice';
import { LookOptions } from '../components/LookOptions';
import { Mirror } from '../components/Mirror';
import { NudgeTools } from '../components/NudgeTools';
import { PhotoOptions } from '../components/PhotoOptions';
import { PieceOptions } from '../components/PieceOptions';
import { PieceRail } from '../components/PieceRail';
import { useFitting } from '../hooks/useFitting';
import { useSavedTryOn } from '../hooks/useSavedTryOn';

const VIEWS = [
  { value: 'figure', label: 'Figure' },
  { value: 'flat', label: 'Flat lay' },
  { value: 'photo', label: 'Photo' },
] as const;

export function TryOnScreen({
  route: { params },
}: StaticScreenProps<TryOnParams>): ReactElement {
  const online = useOnline();
  const { imageModel } = useCapabilities();
  const outfit = useRow('outfits', params.outfitId);
  const fitting = useFitting(params.itemIds, outfit);
  const { itemIds, pieces, worn } = fitting;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('figure');
  const [selectedId, setSelectedId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const selected = online
    ? pieces.find(({ id }) => id === selectedId)
    : undefined;

  const figure = useMadePicture(worn);
  const photo = useMadePicture(worn && { ...worn, generate: true });
  const tryOn = (view === 'photo' && photo.current) || figure.current;
  const { savedKey, save } = useSavedTryOn(itemIds, params);
  const earlier = online ? figure.latest : undefined;
  const pictureKey = (tryOn ?? earlier)?.key ?? savedKey;
  // The flat lay needs no server, so it is also what shows when there is no picture.
  const laidFlat = view === 'flat' || !worn || !(pictureKey || figure.busy);
  // From the flat lay the figure cannot be seen, so a saved one is not replaced.
  const isSaved =
    Boolean(savedKey) && (view === 'flat' || tryOn?.key === savedKey);
  const card = {
    figure: worn,
    flat: fitting.laidFlat,
    photo: photo.current ? null : worn,
  }[view];

  return (
    <ModalScreen
      title="Try on"
      header={
        <SegmentedControl
          label="View"
          options={VIEWS.filter(({ value }) => value !== 'photo' || imageModel)}
          value={view}
          onChange={setView}
        />
      }
      footer={
        <>
          <MakingNotice
            picture={view === 'photo' && photo.failure ? photo : figure}
            purpose="try on other looks"
          />
          <SaveAndShare
            saveLabel="Save to outfit"
            saved={isSaved}
            onSave={tryOn && (() => save(tryOn.key))}
            card={online ? card : null}
            shareKey={view === 'flat' ? null : (tryOn?.key ?? savedKey)}
            fileName={view === 'flat' ? 'flat-lay' : 'try-on'}
          />
        </>
      }
    >
      <FittingNotice fitting={fitting} />
      <Card style={styles.card}>
        <Mirror fitting={fitting} laidFlat={laidFlat} pictureKey={pictureKey}>
          <PieceRail
            pieces={pieces}
            across={laidFlat}
            selectedId={selected?.id}
            disabled={!online}
            onSelect={id => setSelectedId(id === selectedId ? undefined : id)}
            onAdd={() => setAdding(true)}
          />
          {!laidFlat && (
            <>
              <SourceBadge
                source={tryOn?.source}
                builtIn="Styling preview"
                progress={
                  (photo.busy && 'Making the photo…') ||
                  (figure.busy && 'Dressing…')
                }
              />
              {selected && <NudgeTools fitting={fitting} piece={selected} />}
            </>
          )}
        </Mirror>
        {selected && (
          <PieceOptions
            isWorn={!laidFlat}
            fitting={fitting}
            piece={selected}
            onSelect={setSelectedId}
          />
        )}
        {!selected && view === 'figure' && (
          <LookOptions fitting={fitting} disabled={!online} />
        )}
        {!selected && view === 'photo' && (
          <PhotoOptions photo={photo} disabled={!online || !worn} />
        )}
      </Card>
      {adding && (
        <AddPieceSheet
          pieces={pieces}
          onAdd={fitting.putOn}
          onClose={() => setAdding(false)}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginBottom: space.xs - space.xl },
});
