export { ProductEditorScreen as default } from '@/modules/curation/components/ProductEditorScreen';
