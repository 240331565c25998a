export { SignInAgain } from './components/SignInAgain';
export { AuthContext, useAuth } from './hooks/useAuth';
export { useAuthState } from './hooks/useAuthState';
export { useSignOut } from './hooks/useSignOut';
export { SignInScreen } from './screens/SignInScreen';
export { UnreadableScreen } from './screens/UnreadableScreen';
