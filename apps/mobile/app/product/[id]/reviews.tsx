export { ReviewsScreen as default } from '@/modules/reviews/components/ReviewsScreen';
