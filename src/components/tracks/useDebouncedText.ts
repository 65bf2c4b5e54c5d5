import {debounce} from 'lodash-es';
import {useEffect, useMemo, useState} from 'react';

export const SEARCH_DEBOUNCE_MS = 250;

/**
 * Holds a search field's text, and passes it to `onSettle` once typing pauses,
 * or at once when it is cleared. `onSettle` must keep its identity.
 */
export function useDebouncedText(
  onSettle: (text: string) => void,
  initialText = '',
): [string, (text: string) => void] {
  const [text, setText] = useState(initialText);
  const reportText = useMemo(
    () => debounce(onSettle, SEARCH_DEBOUNCE_MS),
    [onSettle],
  );

  useEffect(() => reportText.cancel, [reportText]);

  function changeText(nextText: string): void {
    setText(nextText);
    reportText(nextText);
    if (nextText === '') {
      reportText.flush();
    }
  }

  return [text, changeText];
}
