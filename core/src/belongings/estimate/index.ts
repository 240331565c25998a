export * from '../../records/estimate';
export * from './suggestions';
