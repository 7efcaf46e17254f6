export { LaunchpadScreen as default } from '@/features/launchpad/LaunchpadScreen';
