import { memo, type ReactElement, useState } from 'react';

import { Card, Icon, Row } from '../../../../components';
import { useEstimate } from '../../form/useEstimate';
import { type ItemForm } from '../../form/useItemForm';
import { categoryOf } from '../../form/values';

import { NameAndPlace, Purchase } from './Basics';
import { GarmentFields } from './GarmentFields';
import { IdentifyNotice } from './IdentifyNotice';
import { MoreFields } from './MoreFields';
import { PhotoTiles } from './PhotoTiles';
import { ValueFields } from './ValueFields';

interface Props {
  form: ItemForm;
  startsUnfolded: boolean;
  focus?: 'name' | 'story';
  onAddingPhotos: (adding: boolean) => void;
}

export const ItemFields = memo(function ItemFields({
  form,
  startsUnfolded,
  focus,
  onAddingPhotos,
}: Props): ReactElement {
  const estimating = useEstimate(form);
  const isClothing = categoryOf(form.values, form.context)?.isClothing;

  // Nothing that a scan or a draft has filled in stays out of sight.
  const [unfolded, setUnfolded] = useState(startsUnfolded);
  const { brand, model, barcode, condition } = form.values;
  if (!unfolded && (brand || model || barcode || condition !== 'good'))
    setUnfolded(true);

  return (
    <>
      <PhotoTiles form={form} onAdding={onAddingPhotos} />
      <IdentifyNotice form={form} />
      <NameAndPlace form={form} autoFocus={focus === 'name'} />
      <Purchase form={form} priceWanted={estimating.priceWanted} />
      <ValueFields form={form} unfolded={unfolded} estimating={estimating} />
      {isClothing && <GarmentFields form={form} />}
      {unfolded ? (
        <>
          <MoreFields form={form} focusStory={focus === 'story'} />
          {!isClothing && <GarmentFields optional form={form} />}
        </>
      ) : (
        <Card>
          <Row
            title="More details"
            subtitle="Condition, brand, warranty, notes, story"
            chevron={false}
            trailing={<Icon name="chevron-down" tone="faint" />}
            onPress={() => setUnfolded(true)}
          />
        </Card>
      )}
    </>
  );
});
