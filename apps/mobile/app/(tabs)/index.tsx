export { SearchScreen as default } from '@/modules/search/components/SearchScreen';
