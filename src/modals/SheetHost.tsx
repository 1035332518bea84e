import {
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from 'react';
import {type HostInstance, Keyboard} from 'react-native';

import {LastFocusContext, useMoveFocus} from '@/hooks/useMoveFocus';
import {type SheetContent, SheetContext} from '@/hooks/useSheet';

import {Sheet} from './Sheet';

// iOS ignores a request to present anything, the share sheet included, while a modal is closing.
const CLOSING_MS = 200;

/** Shows sheets one at a time, and gives focus back to the control that opened each. */
export function SheetHost({children}: PropsWithChildren): ReactElement {
  const moveFocus = useMoveFocus();
  const [queue, setQueue] = useState<SheetContent[]>([]);
  const [isClosing, setIsClosing] = useState(false);
  const opener = useRef<RefObject<HostInstance | null>>(null);

  const show = useCallback((content: SheetContent) => {
    Keyboard.dismiss();
    // A double tap asks twice.
    setQueue(waiting =>
      waiting.some(({title}) => title === content.title)
        ? waiting
        : [...waiting, content],
    );
  }, []);

  const noteOpener = useCallback((control: RefObject<HostInstance | null>) => {
    opener.current = control;
  }, []);

  function close(then?: () => void): void {
    setIsClosing(true);
    setTimeout(() => {
      setQueue(waiting => waiting.slice(1));
      setIsClosing(false);
      moveFocus(opener.current?.current);
      then?.();
    }, CLOSING_MS);
  }

  return (
    <SheetContext value={show}>
      <LastFocusContext value={noteOpener}>{children}</LastFocusContext>
      {queue.length > 0 && !isClosing && (
        <Sheet content={queue[0]} onClose={close} />
      )}
    </SheetContext>
  );
}
