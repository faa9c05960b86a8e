import { useMutation } from '@tanstack/react-query';
import { ApiError } from '@workout/core/api/errors';
import { useState, type ReactNode } from 'react';
import { callApi, readAgentId, storeAgentId } from './api';
import { ErrorNotice } from './controls/error-notice';

export function SignIn({ onSignedIn }: { onSignedIn: (token: string) => void }): ReactNode {
  const [email, setEmail] = useState('');
  const { mutate, error, isPending } = useMutation({
    async mutationFn(form: FormData) {
      const { token, user } = await callApi('signIn', { email, password: form.get('password') as string });
      if (user.role !== 'agent') throw new ApiError('forbidden', 'This account is not an agent.');
      storeAgentId(user.id);
      onSignedIn(token);
    },
  });
  return (
    <main>
      <form className="card sign-in" action={mutate}>
        <h1>Agent console</h1>
        {readAgentId() && <p role="status">Your sign-in has ended, so sign in again to continue.</p>}
        <label>
          E-mail
          <input
            type="email"
            autoComplete="username"
            value={email}
            onChange={(event) => setEmail(event.target.value)}
            required
            autoFocus
          />
        </label>
        <label>
          Password
          <input type="password" name="password" autoComplete="current-password" required />
        </label>
        <ErrorNotice error={error} />
        <button className="primary" disabled={isPending}>
          Sign in
        </button>
      </form>
    </main>
  );
}
