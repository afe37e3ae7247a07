export { ReportScreen as default } from '@/components/export/ReportScreen';
