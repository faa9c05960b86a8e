import { useState } from 'react';
import { useAccount, useAccountRecords } from '../../data/app-data';
import { setDraftText } from '../../data/drafts';
import type { DraftKind } from '../../data/records';
import { useRunWrite } from '../../ui/toast';

/** The input has its own copy of the text, because a value that waits for storage would move the caret. */
export function useDraftText(kind: DraftKind): [string, (text: string) => void] {
  const account = useAccount();
  const runWrite = useRunWrite();
  const storedText = useAccountRecords((records) => records.draft[kind]?.text ?? '');
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string): void {
    setTypedText(text);
    if (account) runWrite(() => setDraftText(account, kind, text));
  }
  return [typedText ?? storedText, changeText];
}
