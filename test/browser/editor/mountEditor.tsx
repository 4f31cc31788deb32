import { createRoot } from 'react-dom/client';
import { TenTapEditor } from '../../../app/src/device/editor/TenTapEditor';

window.mountEditor = (initialDocument) => {
  const heard = (window.heard = { state: 'starting', changes: [] });
  createRoot(document.getElementById('app')).render(
    <TenTapEditor
      initialDocument={initialDocument}
      label="Entry"
      placeholder="What's on your mind?"
      fontCss=""
      onReady={() => (heard.state = 'ready')}
      onFail={() => (heard.state = 'failed')}
      onChange={(changed) => heard.changes.push(changed)}
    />,
  );
};
