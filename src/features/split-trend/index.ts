export { SplitTrendScreen } from './screens/split-trend-screen';
