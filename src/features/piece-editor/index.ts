export { PieceEditorScreen } from './screens/piece-editor-screen';
