export { ServicesContext, useServices } from './services-context';
export type { AppServices, CsvFile, FileSharing, PickedFile, WidgetSnapshot } from './types';
