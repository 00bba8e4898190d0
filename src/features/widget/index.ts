export { WidgetSynchronizer } from './components/widget-synchronizer';
