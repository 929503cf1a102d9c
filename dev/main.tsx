import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createPreviewDependencies} from './previewDependencies';
import {PreviewSafeArea} from './PreviewSafeArea';

async function startPreview() {
  const dependencies = await createPreviewDependencies(
    new URLSearchParams(location.search),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <PreviewSafeArea>
      <App dependencies={dependencies} />
    </PreviewSafeArea>,
  );
}

startPreview();
