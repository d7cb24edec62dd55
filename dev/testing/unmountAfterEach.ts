import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to timers, which then update a list or the tab bar outside
// `act`. Jest runs this hook earlier because this file is listed first.
afterEach(cleanupAsync);
