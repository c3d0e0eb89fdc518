export { createSingleInstanceCoordinator as createInstanceCoordinator } from './single-instance-coordinator';
