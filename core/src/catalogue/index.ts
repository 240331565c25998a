export { type Brand, readBrand } from './brands';
export { careOf } from './care';
export { DRESS_CODES, EVENING_TYPES, goesOut } from './dressCodes';
export { categoryFor, usualWear, withKind } from './filing';
export {
  allKinds,
  isA,
  isDressy,
  isKindId,
  type Kind,
  kindById,
  type KindId,
  kindOfType,
} from './kind';
export { kindsCalled, searchKinds } from './kindWords';
export * from './labels';
export { readLabels } from './labelWords';
export { automaticName, describeGarment, hasAutomaticName } from './naming';
export { kindOf, type Named, readKind } from './readKind';
export * from './swatches';
export { labelsInName, type Traits, traitsOf } from './traits';
