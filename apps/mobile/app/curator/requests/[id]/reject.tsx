export { RejectRequestScreen as default } from '@/modules/curation/components/RejectRequestScreen';
