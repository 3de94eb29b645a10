export { WelcomeScreen as default } from '../../src/screens/auth/WelcomeScreen';
