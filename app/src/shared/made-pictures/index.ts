export * from './MakingNotice';
export * from './overFirstRow';
export * from './SaveAndShare';
export * from './SourceBadge';
export * from './useMadePicture';
export * from './useSharePicture';
