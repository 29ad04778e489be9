import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  createRowWindow,
  type RowWindow,
  type RowWindowState,
} from '@lineproof/shared/viewport/createRowWindow';
import type { RowSource, ScrollTarget } from '@lineproof/shared/viewport/types';

/** The share of the window that a list is assumed to have until it is measured. */
const LIST_HEIGHT_RATIO = 0.7;

export interface RowWindowHandle<Rows> extends RowWindowState<Rows> {
  controller: RowWindow<Rows>;
}

/** Render from the returned `rows`: they always agree with the returned `window`. */
export function useRowWindow<Rows extends RowSource>(
  rows: Rows,
  initialTarget: ScrollTarget,
): RowWindowHandle<Rows> {
  const { height } = useWindowDimensions();
  const [controller] = useState(() =>
    createRowWindow(rows, initialTarget, height * LIST_HEIGHT_RATIO),
  );
  useLayoutEffect(() => controller.setRows(rows), [controller, rows]);
  return { controller, ...useSyncExternalStore(controller.subscribe, controller.getState) };
}
