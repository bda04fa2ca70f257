import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { bindSocketToSession } from './services/socket';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

bindSocketToSession();
createRoot(rootElement).render(
    <StrictMode>
        <App />
    </StrictMode>
);
