import {useMutation} from '@tanstack/react-query';
import type {PanelMail} from '../../panel/types';

function CodeButton({code}: {code: string}) {
  const copy = useMutation({
    mutationFn: () => navigator.clipboard.writeText(code),
  });
  return (
    <button
      className="button code"
      title="Copy the code"
      onClick={() => copy.mutate()}>
      {code}
      <small>{copy.isSuccess ? 'Copied' : 'Copy'}</small>
    </button>
  );
}

export function InboxSection({mails}: {mails: PanelMail[]}) {
  return (
    <section>
      <h2>Mail inbox</h2>
      <div className="card inbox" role="log" aria-label="Mail inbox">
        {mails.length === 0 && (
          <div className="row">
            <div>
              <strong>No mail yet</strong>
              <small>Sign up with any address and its code arrives here.</small>
            </div>
          </div>
        )}
        {mails.map(mail => (
          <div key={mail.url} className="row">
            <div>
              <strong>{mail.recipient}</strong>
              <a href={mail.url} target="_blank" rel="noopener">
                {mail.subject}
              </a>
            </div>
            {mail.code && <CodeButton code={mail.code} />}
          </div>
        ))}
      </div>
    </section>
  );
}
