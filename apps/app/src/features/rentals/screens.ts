export { InventoryScreen } from './inventory/inventory-screen.tsx';
export { PackingListScreen } from './packing/packing-screen.tsx';
