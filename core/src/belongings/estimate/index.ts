export * from '../../records/estimate';
