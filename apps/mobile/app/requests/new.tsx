export { NewRequestScreen as default } from '@/modules/product-requests/components/NewRequestScreen';
