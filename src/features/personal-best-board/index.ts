export { PersonalBestBoardScreen } from './screens/personal-best-board-screen';
