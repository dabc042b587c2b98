// An entry of its own, so that the server's words stay out of the phone bundle.
export { serverMessages } from './src/server';
