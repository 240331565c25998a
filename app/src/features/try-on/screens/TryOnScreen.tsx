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
import { FigureOptions } from '../components/FigureOptions';
import { FittingNotice } from '../components/FittingNotice';
import { Mirror } from '../components/Mirror';
import { NudgeTools } from '../components/NudgeTools';
import { PhotoOptions } from '../components/PhotoOptions';
import { PieceRail } from '../components/PieceRail';
import { SwapStrip } from '../components/SwapStrip';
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
  const flat = useMadePicture(view === 'flat' ? fitting.laidFlat : null);
  const photo = useMadePicture(worn && { ...worn, generate: true });
  const inView = { figure, flat, photo }[view];
  const tryOn = (view === 'photo' && photo.current) || figure.current;
  const { savedKey, save } = useSavedTryOn(itemIds, params);
  const earlier = online ? figure.latest : undefined;
  const pictureKey = (tryOn ?? earlier)?.key ?? savedKey;
  // The flat lay needs no server, so it is also what shows when there is no picture.
  const laidFlat = view === 'flat' || !worn || !(pictureKey || figure.busy);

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
        <SaveAndShare
          saveLabel="Save to outfit"
          saved={tryOn !== undefined && tryOn.key === savedKey}
          onSave={tryOn && (() => save(tryOn.key))}
          shareKey={
            view === 'flat'
              ? flat.current?.key
              : (tryOn?.key ?? (earlier ? null : savedKey))
          }
          fileName={view === 'flat' ? 'flat-lay' : 'try-on'}
        />
      }
    >
      <MakingNotice
        picture={inView.failure ? inView : figure}
        purpose="try on other looks"
      />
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
          <SwapStrip
            fitting={fitting}
            piece={selected}
            onSelect={setSelectedId}
          />
        )}
        {!selected && view === 'figure' && (
          <FigureOptions fitting={fitting} disabled={!online} />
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
