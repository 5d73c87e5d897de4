export { ResetScreen as default } from '@/components/auth/ResetScreen';
