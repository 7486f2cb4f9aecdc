// The library's own cleanup first yields to timers, which then update the mounted app outside `act`.
import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
afterEach(cleanupAsync);
