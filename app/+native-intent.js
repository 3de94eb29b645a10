export { redirectSystemPath } from '../src/navigation/systemLinks';
