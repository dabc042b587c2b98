// An entry of its own, so that the server's words stay out of the phone bundle.
export { toResources, type InEnglish } from './src/define-messages';
export { serverMessages } from './src/server';
