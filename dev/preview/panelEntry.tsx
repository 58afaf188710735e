import {createRoot} from 'react-dom/client';
import {PreviewPage} from './panel/PreviewPage';

createRoot(document.getElementById('root')!).render(<PreviewPage />);
