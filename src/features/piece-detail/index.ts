export { PieceDetailScreen } from './screens/piece-detail-screen';
