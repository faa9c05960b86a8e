import type { MessageId } from '@workout/core/messages/messages';
import type { Language } from '@workout/core/model/language';
import { formatMessage } from '../../localization';
import { renderPage } from './layout';

export interface DeletionForm {
  step: 'email' | 'code' | 'done';
  email?: string;
  errorId?: MessageId;
}

export function renderDeletionPage(language: Language, { step, email, errorId }: DeletionForm): string {
  const title = formatMessage(language, 'page.delete-account.title');
  return renderPage(
    { language, title },
    <>
      <h1>{title}</h1>
      <p>{formatMessage(language, step === 'done' ? 'deletion.done' : 'deletion.consequence')}</p>
      {errorId && <p role="alert">{formatMessage(language, errorId)}</p>}
      {step !== 'done' && (
        <form method="post">
          <input type="hidden" name="language" value={language} />
          <label>
            {formatMessage(language, 'signIn.email')}
            <input
              type="email"
              name="email"
              autoComplete="email"
              defaultValue={email}
              readOnly={step === 'code'}
              required
            />
          </label>
          {step === 'code' && (
            <>
              <p>{formatMessage(language, 'code.sentIfKnown')}</p>
              <label>
                {formatMessage(language, 'code.label')}
                <input name="code" inputMode="numeric" autoComplete="one-time-code" required />
              </label>
            </>
          )}
          <button>{formatMessage(language, step === 'code' ? 'deletion.confirm' : 'code.send')}</button>
        </form>
      )}
    </>,
  );
}
