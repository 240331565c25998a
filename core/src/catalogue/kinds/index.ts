import { HOME_APPLIANCES } from './appliances/home';
import { KITCHEN_APPLIANCES } from './appliances/kitchen';
import { BOOKS } from './books';
import { ACCESSORIES } from './clothing/accessories';
import { BOTTOMS } from './clothing/bottoms';
import { DRESSES } from './clothing/dresses';
import { LAYERS } from './clothing/layers';
import { SHOES } from './clothing/shoes';
import { TOPS } from './clothing/tops';
import { UNDERWEAR } from './clothing/underwear';
import { COLLECTIBLES } from './collectibles';
import { AUDIO_VISUAL } from './electronics/audioVisual';
import { COMPUTERS } from './electronics/computers';
import { BEDS_AND_STORAGE } from './furniture/bedsAndStorage';
import { SEATS_AND_TABLES } from './furniture/seatsAndTables';
import { CHILDREN } from './household/children';
import { FURNISHINGS } from './household/furnishings';
import { HOUSEKEEPING } from './household/housekeeping';
import { KITCHENWARE } from './household/kitchenware';
import { OUTDOORS } from './household/outdoors';
import { INSTRUMENTS } from './instruments';
import { KEEPSAKES } from './keepsakes';
import { LUXURY } from './luxury';
import { OTHER } from './other';
import { FITNESS } from './sports/fitness';
import { GAMES_AND_OUTDOORS } from './sports/games';
import { GARDEN } from './tools/garden';
import { WORKSHOP } from './tools/workshop';

/** Items store these ids, so one that has been released is never renamed. */
export const ROWS = {
  ...TOPS,
  ...LAYERS,
  ...BOTTOMS,
  ...DRESSES,
  ...UNDERWEAR,
  ...SHOES,
  ...ACCESSORIES,
  ...LUXURY,
  ...COMPUTERS,
  ...AUDIO_VISUAL,
  ...KITCHEN_APPLIANCES,
  ...HOME_APPLIANCES,
  ...SEATS_AND_TABLES,
  ...BEDS_AND_STORAGE,
  ...KITCHENWARE,
  ...FURNISHINGS,
  ...HOUSEKEEPING,
  ...CHILDREN,
  ...OUTDOORS,
  ...WORKSHOP,
  ...GARDEN,
  ...FITNESS,
  ...GAMES_AND_OUTDOORS,
  ...INSTRUMENTS,
  ...BOOKS,
  ...COLLECTIBLES,
  ...KEEPSAKES,
  ...OTHER,
};
