export { CodeSignInScreen as default } from '@/components/auth/CodeSignInScreen';
