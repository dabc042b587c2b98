import { accountStorage } from './account-storage';
import { joinSignOut } from './private-data';

/** Where composers keep what was typed and not yet sent. */
export const UNSENT_FOLDER = 'unsent/';

joinSignOut('unsent', {
  hasUnsyncedWork: async accountId =>
    (await accountStorage(accountId).names(UNSENT_FOLDER)).length > 0,
});
