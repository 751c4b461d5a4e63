// The browser's entry point. Query parameters: apiUrl (a URL or "fake"), fontScale.
import {registerRootComponent} from 'expo';
import {createApp} from '../../src/App';
import {API_URL} from '../../src/config/api';
import {loadPreviewAdapters} from './adapters';

const parameters = new URLSearchParams(location.search);

loadPreviewAdapters({
  apiUrl: parameters.get('apiUrl') ?? API_URL ?? 'fake',
  fontScale: Number(parameters.get('fontScale') ?? 1),
}).then(adapters => {
  // Lets tests reach the controls of the fakes, such as `notifications`.
  window.previewAdapters = adapters;
  registerRootComponent(createApp(adapters));
});
