export { Landing as default } from '@/components/access/Landing';
