import { useQuery } from '@tanstack/react-query';
import { ApiError, type ErrorCode } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { ImageSize } from '@workout/core/model/image';
import { REPORT_REASONS, type ReportReason } from '@workout/core/model/report';
import { useState, type ReactNode } from 'react';
import { readToken, type PagedQuery } from './api';

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  not_found: 'This item is gone, or another agent has already dealt with it.',
  forbidden: 'This account is not an agent.',
  wrong_credentials: "That e-mail and password don't match.",
};

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <p role="alert">
      {error instanceof ApiError ? (ERROR_TEXTS[error.code] ?? error.message) : "The server can't be reached."}
    </p>
  );
}

interface PagedItemsProps<Item> {
  query: PagedQuery<Page<Item>>;
  emptyText: string;
  renderItem: (item: Item) => ReactNode;
}

export function PagedItems<Item>({ query, emptyText, renderItem }: PagedItemsProps<Item>): ReactNode {
  const items = query.data?.pages.flatMap((page) => page.items);
  return (
    <>
      <ErrorNotice error={query.error} />
      {items?.map(renderItem)}
      {query.isPending && <p className="placeholder">Loading…</p>}
      {items?.length === 0 && <p className="placeholder">{emptyText}</p>}
      {query.hasNextPage && (
        <button className="wide" onClick={() => void query.fetchNextPage()}>
          Load more
        </button>
      )}
    </>
  );
}

/** An <img> cannot send a header, and a token must never be in a URL. */
async function fetchDataUrl(url: string): Promise<string> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${readToken()}` }, cache: 'no-store' });
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  return new Promise((resolve) => reader.addEventListener('load', () => resolve(reader.result as string)));
}

export function AuthorizedImage({ url, size, alt }: { url: string; size: ImageSize; alt: string }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data } = useQuery({
    queryKey: [url, size],
    queryFn: () => fetchDataUrl(`${url}?size=${size}`),
    staleTime: 'static',
  });
  return (
    <button className={`image ${size}`} aria-pressed={isEnlarged} onClick={() => setIsEnlarged(!isEnlarged)}>
      <img src={data} alt={alt} />
    </button>
  );
}

export function Timestamp({ value }: { value: string }): ReactNode {
  return (
    <time dateTime={value}>
      {new Date(value).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })}
    </time>
  );
}

interface ReasonActionProps {
  label: string;
  question: string;
  defaultReason?: ReportReason;
  onConfirm: (reason: ReportReason) => void;
}

/** An action that the member is told about. It takes a second click, with the reason. */
export function ReasonAction({ label, question, defaultReason, onConfirm }: ReasonActionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <button onClick={() => setIsOpen(true)}>{label}</button>;

  function submitReason(form: FormData): void {
    setIsOpen(false);
    onConfirm(form.get('reason') as ReportReason);
  }
  return (
    <form className="row confirmation" action={submitReason}>
      {question}
      <select name="reason" aria-label="Reason" defaultValue={defaultReason}>
        {REPORT_REASONS.map((reason) => (
          <option key={reason}>{reason}</option>
        ))}
      </select>
      <button className="primary" autoFocus>
        Confirm
      </button>
      <button type="button" onClick={() => setIsOpen(false)}>
        Cancel
      </button>
    </form>
  );
}
