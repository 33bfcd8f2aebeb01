export { WriteReviewScreen as default } from '@/modules/reviews/components/WriteReviewScreen';
