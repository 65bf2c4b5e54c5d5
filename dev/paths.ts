import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const PYTHON = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');
