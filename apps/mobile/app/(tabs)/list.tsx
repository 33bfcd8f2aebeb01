export { ShoppingListScreen as default } from '@/modules/shopping-list/components/ShoppingListScreen';
