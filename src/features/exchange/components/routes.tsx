export { ExportScreen as ExportRoute, ImportScreen as ImportRoute } from './screens';
