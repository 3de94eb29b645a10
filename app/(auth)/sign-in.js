export { SignInScreen as default } from '../../src/screens/auth/SignInScreen';
