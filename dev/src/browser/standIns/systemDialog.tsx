import {createRoot} from 'react-dom/client';
import './systemDialog.css';

interface SystemDialogOptions {
  title: string;
  text: string;
  /** Button labels. The last is the primary action. */
  actions: string[];
}

/**
 * Stands in for a sheet of the operating system. Resolves to the label of the
 * pressed button, or to an empty string after Escape.
 */
export function showSystemDialog({title, text, actions}: SystemDialogOptions) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<string>(resolve =>
    root.render(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="system-dialog"
        aria-label={title}
        onClose={event => resolve(event.currentTarget.returnValue)}>
        <h2>{title}</h2>
        <p>{text}</p>
        <form method="dialog">
          {actions.map(action => (
            <button key={action} value={action}>
              {action}
            </button>
          ))}
        </form>
      </dialog>,
    ),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}
