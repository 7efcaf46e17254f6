export { BackToLaunchpad as default } from '@/features/frame/BackToLaunchpad';
