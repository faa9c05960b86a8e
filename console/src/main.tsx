import { createRoot } from 'react-dom/client';
import { Console } from './console';
import './console.css';

createRoot(document.body.appendChild(document.createElement('div'))).render(<Console />);
