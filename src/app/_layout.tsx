export { AppLayout as default } from '@/features/shell/AppLayout';
export { CrashNotice as ErrorBoundary } from '@/features/shell/StartupNotice';
