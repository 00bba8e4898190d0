export { PieceListScreen } from './screens/piece-list-screen';
