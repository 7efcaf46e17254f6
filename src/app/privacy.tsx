export { PrivacySheet as default } from '@/features/about/PrivacySheet';
