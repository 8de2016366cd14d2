import type {PanelData} from '../../panel/types';
import {setFontScale, useFontScale} from '../standIns/fontScale';
import {setMediaAccessDenied} from '../standIns/mediaAccess';
import {emitSystemEvent} from '../systemEvents';

const FONT_SCALES = [1, 1.5, 2];

function openLink(formData: FormData) {
  emitSystemEvent('system:link', String(formData.get('url')).trim());
}

export function DeviceSection({pushScript}: Pick<PanelData, 'pushScript'>) {
  const currentFontScale = useFontScale();
  return (
    <section>
      <h2>Phone</h2>
      <div className="card">
        <form className="row" action={openLink}>
          <input
            name="url"
            type="url"
            required
            aria-label="Link"
            placeholder="Paste an event or invite link"
          />
          <button className="button">Open link</button>
        </form>
        <div className="row actions">
          <small>Send a notification</small>
          {pushScript.map(({label, notification}) => (
            <button
              key={label}
              className="button"
              onClick={() => emitSystemEvent('system:push', notification)}>
              {label}
            </button>
          ))}
        </div>
        <div className="row">
          <div>
            <small>Camera and photo access</small>
          </div>
          <button className="button" onClick={() => setMediaAccessDenied(true)}>
            Deny
          </button>
          <button
            className="button"
            onClick={() => setMediaAccessDenied(false)}>
            Allow
          </button>
        </div>
        <div className="row">
          <div>
            <small>Text size</small>
          </div>
          {FONT_SCALES.map(fontScale => (
            <button
              key={fontScale}
              className="button"
              aria-pressed={fontScale === currentFontScale}
              onClick={() => setFontScale(fontScale)}>
              {fontScale * 100}%
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
