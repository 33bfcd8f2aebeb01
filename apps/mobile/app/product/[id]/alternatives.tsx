export { AlternativesScreen as default } from '@/modules/alternatives/components/AlternativesScreen';
