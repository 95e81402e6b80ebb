// AsyncStorage is localStorage in a browser, which loses its latest writes when the browser is killed. The cached
// session is the way back to a user's work, so here it shares the durable store of the tokens.
export { secrets as preferences } from './secrets.web';
