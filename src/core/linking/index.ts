import appConfig from '../../../app.json';

/** The URL that a tap on the home-screen widget opens. */
export const PIECE_LIST_URL = `${appConfig.expo.scheme}://pieces`;
