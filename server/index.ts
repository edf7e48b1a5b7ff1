export {saveSignInCode} from './auth/codes';
export type {Mail, Mailer} from './auth/mail';
export type {Parts} from './context';
export {DEFAULT_RATES} from './rates/limits';
export {startServer, type Settings} from './start';
