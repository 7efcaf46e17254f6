export { FromAnotherDeviceSheet as default } from '@/features/settings/FromAnotherDeviceSheet';
