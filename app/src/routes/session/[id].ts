export { SummaryScreen as default } from '../../features/history/summary-screen';
