import { AccountScreen } from './AccountScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { NameEditorScreen } from './NameEditorScreen.js';
import { PasswordEditorScreen } from './PasswordEditorScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const accountRoutes = {
  Account: AccountScreen,
  DeleteAccount: DeleteAccountScreen,
  NameEditor: NameEditorScreen,
  PasswordEditor: PasswordEditorScreen,
  SignIn: SignInScreen,
};
