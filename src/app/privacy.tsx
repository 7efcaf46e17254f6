export { PrivacySheet as default } from '@/features/pages/PrivacySheet';
