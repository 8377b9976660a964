// Everything that the lock screen can do without. Load it only through this file: Metro moves what
// two lazy imports share back into the first bundle.
export { UnlockSetupScreen } from '../screens/unlock/UnlockSetupScreen';
export { SignedInApp } from './SignedInApp';
export { rehearse } from './rehearse';
