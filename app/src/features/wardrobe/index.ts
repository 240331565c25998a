export { GarmentSection } from './components/GarmentSection';
