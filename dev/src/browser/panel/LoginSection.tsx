import type {Session} from '@samewhere/contract';
import {useMutation} from '@tanstack/react-query';
import type {PanelLogin} from '../../panel/types';
import {createSession, getErrorMessage} from './panelApi';

interface LoginSectionProps {
  logins: PanelLogin[];
  onSignIn(session: Session): void;
}

export function LoginSection({logins, onSignIn}: LoginSectionProps) {
  const signIn = useMutation({mutationFn: createSession, onSuccess: onSignIn});
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="card">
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
      {signIn.error && <p role="alert">{getErrorMessage(signIn.error)}</p>}
    </section>
  );
}
