import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './routes';

/** For navigating from outside a screen, such as after a tap on a notice. */
export const navigationRef = createNavigationContainerRef<StackParams>();
