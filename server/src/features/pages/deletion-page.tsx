import type { ParsedRouteInput } from '@workout/core/api/contract';
import { hasErrorCode } from '@workout/core/api/errors';
import type { MessageId } from '@workout/core/messages/messages';
import type { Language } from '@workout/core/model/language';
import { EmailSchema } from '@workout/core/model/user';
import * as v from 'valibot';
import { formatMessage } from '../../localization';
import type { Services } from '../../services';
import { redeemCode, requestCode } from '../accounts/codes';
import { deleteAccount } from '../accounts/deletion';
import { renderPage } from './layout';

interface DeletionForm {
  step: 'email' | 'code' | 'done';
  email?: string;
  errorId?: MessageId;
}

/** A mailed code, not a password, so that it also works for an account that signs in with Google. */
export async function processDeletionForm(
  services: Services,
  input: ParsedRouteInput<'submitDeletionForm'>,
  ipAddress: string,
): Promise<DeletionForm> {
  const parsedEmail = v.safeParse(EmailSchema, input.email);
  if (!parsedEmail.success) return { step: 'email', errorId: 'signIn.emailInvalid' };
  const email = parsedEmail.output;
  try {
    if (input.code === undefined) {
      await requestCode(services, email, 'delete_account', ipAddress);
      return { step: 'code', email };
    }
    const user = await redeemCode(services, email, 'delete_account', input.code.trim());
    await deleteAccount(services.database, user.id);
    return { step: 'done' };
  } catch (error) {
    if (hasErrorCode(error, 'wrong_code')) return { step: 'code', email, errorId: 'apiError.wrong_code' };
    if (hasErrorCode(error, 'rate_limited')) return { step: 'email', email, errorId: 'apiError.rate_limited' };
    throw error;
  }
}

export function renderDeletionPage(language: Language, { step, email, errorId }: DeletionForm): string {
  const title = formatMessage(language, 'page.delete-account.title');
  const error = errorId && (
    <p id="error" role="alert">
      {formatMessage(language, errorId)}
    </p>
  );
  return renderPage(
    { language, title },
    <>
      <h1>{title}</h1>
      <p>{formatMessage(language, step === 'done' ? 'deletion.done' : 'deletion.consequence')}</p>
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
              <label htmlFor="code">{formatMessage(language, 'code.label')}</label>
              {error}
              <input
                id="code"
                name="code"
                inputMode="numeric"
                autoComplete="one-time-code"
                aria-invalid={Boolean(error)}
                aria-describedby={error && 'error'}
                autoFocus={Boolean(error)}
                required
              />
            </>
          )}
          {step === 'email' && error}
          <button>{formatMessage(language, step === 'code' ? 'deletion.confirm' : 'code.send')}</button>
        </form>
      )}
    </>,
  );
}
