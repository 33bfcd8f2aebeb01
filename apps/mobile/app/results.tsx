export { ResultsScreen as default } from '@/modules/search/components/ResultsScreen';
