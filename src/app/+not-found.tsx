export { BackToLaunchpad as default } from '@/features/screenFrame/BackToLaunchpad';
