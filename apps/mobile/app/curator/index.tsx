export { CuratorQueueScreen as default } from '@/modules/curation/components/CuratorQueueScreen';
