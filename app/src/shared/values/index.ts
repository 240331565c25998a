export * from './AmountSheet';
export * from './EstimateSheet';
export * from './GuessFields';
export * from './wording';
