export { MyRequestsScreen as default } from '@/modules/product-requests/components/MyRequestsScreen';
