export { ToDoScreen as default } from '@/features/operator/home/ToDoScreen';
