import type {Session} from '@samewhere/contract';
import {useMutation} from '@tanstack/react-query';
import type {PanelData} from '../../panel/types';
import {createSession, getErrorMessage} from './panelApi';

interface LoginSectionProps extends Pick<
  PanelData,
  'logins' | 'scriptedNames'
> {
  onSignIn(session: Session): void;
}

export function LoginSection({
  logins,
  scriptedNames,
  onSignIn,
}: LoginSectionProps) {
  const signIn = useMutation({mutationFn: createSession, onSuccess: onSignIn});
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="card">
        {logins.length === 0 && (
          <div className="row">
            <small>Setting up the demo city…</small>
          </div>
        )}
        {logins.map(login => (
          <button
            key={login.email}
            className="row"
            aria-label={`Sign in as ${login.role}`}
            title={login.email}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(login.email)}>
            {login.avatarUrl ? (
              <img className="avatar" src={login.avatarUrl} alt="" />
            ) : (
              <span className="avatar">{login.displayName[0]}</span>
            )}
            <div>
              <strong>{login.displayName}</strong>
              <small>{login.description}</small>
            </div>
            <span className="tag">{login.role}</span>
          </button>
        ))}
      </div>
      {scriptedNames.length > 0 && (
        <p>
          <small>
            Scripted people: {scriptedNames.join(', ')}. They accept requests
            and answer private messages with prepared lines, end-to-end
            encrypted.
          </small>
        </p>
      )}
      {signIn.error && <p role="alert">{getErrorMessage(signIn.error)}</p>}
    </section>
  );
}
