export { MakingNotice } from './MakingNotice';
export { OVER_FIRST_ROW } from './overFirstRow';
export { SaveAndShare } from './SaveAndShare';
export { SourceBadge } from './SourceBadge';
export { type MadePicture, useMadePicture } from './useMadePicture';
export { useSharePicture } from './useSharePicture';
