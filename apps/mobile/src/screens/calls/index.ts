// One lazy chunk for both screens: Metro moves modules shared by two chunks into the start-up bundle.
export { CallScreen } from './CallScreen';
export { CallSummaryScreen } from './CallSummaryScreen';
