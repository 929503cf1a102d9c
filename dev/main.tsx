import {createRoot} from 'react-dom/client';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../src/App';
import {createPreviewDependencies} from './previewDependencies';

const PHONE_FRAME_INSETS = {top: 44, bottom: 28, left: 0, right: 0};
const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};

async function startPreview() {
  const dependencies = await createPreviewDependencies(
    new URLSearchParams(location.search),
  );
  // The same breakpoint draws the phone frame in preview.css.
  const isFramed = matchMedia('(min-width: 600px)').matches;
  const {clientWidth: width, clientHeight: height} = document.body;
  createRoot(document.getElementById('root') as HTMLElement).render(
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={isFramed ? PHONE_FRAME_INSETS : NO_INSETS}>
        <App dependencies={dependencies} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
}

startPreview();
