export { PapersCard } from './components/PapersCard';
