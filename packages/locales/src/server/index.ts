import { errors } from './errors';
import { mail } from './mail';
import { notices } from './notices';
import { pages } from './pages';
import { fields } from '../fields';

export const serverMessages = { errors, mail, notices, pages, fields };
