export { DiscoverScreen as default } from '@/modules/discover/components/DiscoverScreen';
