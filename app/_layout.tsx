export { CrashScreen as ErrorBoundary } from '@/components/shell/FallbackScreens';
export { RootNavigator as default } from '@/components/shell/RootNavigator';
