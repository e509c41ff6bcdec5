export { ContributionForm as default } from '@/components/contributions/ContributionForm';
