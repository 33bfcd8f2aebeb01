export { ProductScreen as default } from '@/modules/product-details/components/ProductScreen';
