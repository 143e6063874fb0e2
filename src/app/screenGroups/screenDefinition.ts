import type { ComponentType } from 'react';

import type { RootRoutes, RootScreenProps } from '../../navigation/routes';

/** A route of the root stack. A sheet is transparent and wraps a `BottomSheet`. */
export type ScreenDefinition = {
  [Name in keyof RootRoutes]: {
    name: Name;
    component: ComponentType<RootScreenProps<Name>>;
    presentation: 'page' | 'sheet' | 'modal';
  };
}[keyof RootRoutes];
