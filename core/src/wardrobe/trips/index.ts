export * from './calendar';
export * from './itinerary';
export * from './pack';
