import { useId, useState, type ReactNode } from 'react';

interface ConfirmedActionProps {
  label: string;
  question: string;
  consequence: string;
  /** Form fields. The first one gets the focus; without any, Cancel does. */
  children?: ReactNode;
  onConfirm: (form: FormData) => void;
}

function showModal(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  return () => dialog.close();
}

/** Asks in a modal dialog, because a poll can move another item's button under the pointer. */
export function ConfirmedAction({
  label,
  question,
  consequence,
  children,
  onConfirm,
}: ConfirmedActionProps): ReactNode {
  // A poll can also turn an action into its opposite, which must not be confirmed in its place.
  const [openLabel, setOpenLabel] = useState<string>();
  if (openLabel !== undefined && openLabel !== label) setOpenLabel(undefined);
  const questionId = useId();
  return (
    <>
      <button onClick={() => setOpenLabel(label)}>{label}</button>
      {openLabel && (
        <dialog ref={showModal} aria-labelledby={questionId} onClose={() => setOpenLabel(undefined)}>
          <form method="dialog" className="card" onSubmit={(event) => onConfirm(new FormData(event.currentTarget))}>
            <h2 id={questionId}>{question}</h2>
            <p>{consequence}</p>
            {children}
            <div className="row">
              <button type="button" onClick={(event) => event.currentTarget.closest('dialog')?.close()}>
                Cancel
              </button>
              <button className="primary">Confirm</button>
            </div>
          </form>
        </dialog>
      )}
    </>
  );
}
