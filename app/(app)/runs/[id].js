export { RunScreen as default } from '../../../src/screens/runs/RunScreen';
